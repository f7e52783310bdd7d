import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocation } from 'react-router';

import { openIntakeLink } from '../../../../src/api/intake';
import { DEFAULT_CRISIS_LINES } from '../../../../src/utils/crisisLines';
import { apiClient } from '../../apiClient';
import { CrisisLineList } from '../../components/CrisisLineList';
import { PublicPage } from '../../components/PublicPage';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { IntakeForm } from './IntakeForm';

const PAGE_WIDTH = 620;

const CLOSED_LINK_TEXTS = {
  intake_link_used: {
    title: 'This form has been sent',
    subtitle: 'There’s nothing more to do. If something needs changing, tell the practice.',
  },
  intake_link_expired: {
    title: 'This link has expired',
    subtitle: 'Ask the practice for a new one. It only takes them a moment.',
  },
  not_found: {
    title: 'This link isn’t complete',
    subtitle: 'Try opening it again from your message, or ask the practice for a new one.',
  },
};

export function IntakePage() {
  const token = useLocation().hash.slice(1);
  // The key resets the form when another link is opened in the same tab.
  return <IntakeLink key={token} token={token} />;
}

function IntakeLink({ token }) {
  const [isSent, setIsSent] = useState(false);
  const query = useQuery({
    queryKey: ['intakeLink', token],
    queryFn: () => openIntakeLink(apiClient, token),
    staleTime: Infinity,
  });
  const blankForm = query.data;

  function showConfirmation() {
    setIsSent(true);
    window.scrollTo(0, 0);
  }

  if (isSent) {
    return (
      <ClosingPage
        title="Thank you"
        subtitle={`${blankForm.practiceName} has your form, and you can close this page. Nobody reads it straight away.`}
        crisisLines={blankForm.crisisLines}
      />
    );
  }
  if (query.error?.code in CLOSED_LINK_TEXTS) {
    return (
      <ClosingPage {...CLOSED_LINK_TEXTS[query.error.code]} crisisLines={DEFAULT_CRISIS_LINES} />
    );
  }
  return (
    <PublicPage
      title="Before your first session"
      documentTitle="Intake form"
      subtitle={
        blankForm &&
        `A few questions from ${blankForm.practiceName}. It takes about five minutes, and only your name and the three choices at the end are needed.`
      }
      width={PAGE_WIDTH}
      crisisLines={blankForm?.crisisLines}
    >
      <QueryState query={query}>
        {() => <IntakeForm token={token} blankForm={blankForm} onSent={showConfirmation} />}
      </QueryState>
    </PublicPage>
  );
}

function ClosingPage({ title, subtitle, crisisLines }) {
  return (
    <PublicPage
      title={title}
      documentTitle="Intake form"
      subtitle={<span role="status">{subtitle}</span>}
      width={PAGE_WIDTH}
      crisisLines={crisisLines}
    >
      <Section title="If you need to talk to someone now">
        <CrisisLineList lines={crisisLines} />
      </Section>
    </PublicPage>
  );
}
