import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { formatTimeZone, usePractice } from '../../hooks/usePractice';
import { CrisisLinesForm } from './CrisisLinesForm';
import { TeamSection } from './TeamSection';

export function PracticePage() {
  const practiceQuery = usePractice();
  const practice = practiceQuery.data;

  return (
    <Page
      title="Practice"
      subtitle={practice && `${practice.name} · ${formatTimeZone(practice.timeZone)} time`}
      maxWidth={820}
    >
      <TeamSection />
      <Section
        title="Crisis lines"
        description="Shown in this order on every counsellor’s phone and on intake forms."
      >
        <QueryState query={practiceQuery}>
          {({ crisisLines }) => <CrisisLinesForm crisisLines={crisisLines} />}
        </QueryState>
      </Section>
    </Page>
  );
}
