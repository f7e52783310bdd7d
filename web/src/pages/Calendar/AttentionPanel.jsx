import { Button, Card } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { isPast } from 'date-fns/isPast';
import { CircleCheck, ClipboardCheck, FileClock, MicOff } from 'lucide-react';
import { useState } from 'react';
import { fetchAttentionItems } from '../../../../src/api/appointments';
import { CONSENT_LABELS } from '../../../../src/utils/consents';
import { formatShortDate } from '../../../../src/utils/dates';
import { formatCount } from '../../../../src/utils/plural';
import { apiClient } from '../../apiClient';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { CONSENT_ICONS } from '../../consentIcons';

const COLLAPSED_ROW_COUNT = 8;
const EXPIRY_ICONS = { ...CONSENT_ICONS, recording: MicOff };

function buildRows({ consents, intakeForms, awaitingSummaryCount }) {
  const summaryRow = {
    icon: FileClock,
    title: formatCount(awaitingSummaryCount, 'summary', 'summaries'),
    subtitle: 'Awaiting approval on your phone',
  };
  const intakeRows = intakeForms.map(({ id, clientName }) => ({
    icon: ClipboardCheck,
    title: clientName,
    subtitle: 'Intake form received',
    to: `/intake-forms/${id}`,
  }));
  const consentRows = consents.map(({ clientId, clientName, kind, expiresAt }) => ({
    icon: EXPIRY_ICONS[kind],
    color: 'warning',
    title: clientName,
    subtitle: `${CONSENT_LABELS[kind]} consent ${
      isPast(expiresAt) ? 'expired' : `ends ${formatShortDate(expiresAt)}`
    }`,
    to: `/clients/${clientId}/consents`,
  }));
  return [...(awaitingSummaryCount > 0 ? [summaryRow] : []), ...intakeRows, ...consentRows];
}

function AttentionList({ rows }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <Card p={0}>
        {shownRows.map(({ icon, color, ...rowProps }, index) => (
          <ListRow key={index} leading={<IconTile icon={icon} color={color} />} {...rowProps} />
        ))}
        {rows.length === 0 && (
          <ListRow
            leading={<IconTile icon={CircleCheck} color="success" />}
            title="All up to date"
            subtitle="Expiring consents, intake forms and summaries to approve appear here."
          />
        )}
      </Card>
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button variant="subtle" onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
        </Button>
      )}
    </>
  );
}

export function AttentionPanel() {
  const query = useQuery({
    queryKey: ['attention'],
    queryFn: () => fetchAttentionItems(apiClient),
    refetchOnWindowFocus: true,
  });

  return (
    <Section title="Needs attention">
      <QueryState query={query} skeleton={<LoadingState rowCount={3} />}>
        {items => <AttentionList rows={buildRows(items)} />}
      </QueryState>
    </Section>
  );
}
