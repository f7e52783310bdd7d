import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { LastUpdatedBanner } from '../../components/LastUpdatedBanner';
import { ListCard } from '../../components/ListCard';
import { SectionHeading } from '../../components/SectionHeading';
import { StorageFailureBanner } from '../../components/StorageFailureBanner';
import { Text } from '../../components/Text';
import { UncachedState } from '../../components/UncachedState';
import { selectUser } from '../../store/auth/authSlice';
import { SPACING } from '../../theme/tokens';
import { getFirstName } from '../../utils/names';
import { DayFinishedCard } from './DayFinishedCard';
import { ExpiryBanner } from './ExpiryBanner';
import { NextSessionCard } from './NextSessionCard';
import { NoSessionsState } from './NoSessionsState';
import { NoteRow } from './NoteRow';
import { findNextAppointment, getGreeting } from './schedule';
import { UnfinishedSessionCard } from './UnfinishedSessionCard';

function MainCard({ today, now }) {
  const { appointments, notes, request, refreshDay } = today;
  if (!today.isScheduleCached) {
    return (
      <UncachedState subject="Today’s schedule" request={request} hasHero onRetry={refreshDay} />
    );
  }
  if (appointments.length === 0) {
    return <NoSessionsState isCalendarEmpty={!today.hasAnyAppointments} />;
  }
  const nextAppointment = findNextAppointment(appointments, now);
  return nextAppointment ? (
    <NextSessionCard key={nextAppointment.id} appointment={nextAppointment} now={now} />
  ) : (
    <DayFinishedCard appointments={appointments} openNoteCount={notes.length} />
  );
}

/** Everything on Today above the rows of the schedule. */
export function DayOverview({ today, now }) {
  const user = useSelector(selectUser);
  const { appointments, notes } = today;
  const unfinishedNotes = notes.filter(note => note.nextStep === 'resume');
  const awaitingNotes = notes.filter(note => note.nextStep !== 'resume');

  return (
    <View style={styles.overview}>
      <StorageFailureBanner />
      {today.isScheduleCached && (
        <LastUpdatedBanner
          errorCode={today.request.errorCode}
          updatedAt={today.updatedAt}
          onRetry={today.refreshDay}
        />
      )}
      <ExpiryBanner appointments={appointments} />
      <Text variant="heading">
        {getGreeting(now)},{' '}
        <Text variant="heading" color="primary" role="none">
          {getFirstName(user.displayName)}
        </Text>
      </Text>
      {unfinishedNotes.map(note => (
        <UnfinishedSessionCard key={note.id} note={note} now={now} />
      ))}
      <MainCard today={today} now={now} />
      {awaitingNotes.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title="Awaiting summary" count={awaitingNotes.length} />
          <ListCard>
            {awaitingNotes.map(note => (
              <NoteRow key={note.id} note={note} now={now} />
            ))}
          </ListCard>
        </View>
      )}
      {appointments.length > 0 && <SectionHeading title="Schedule" />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.sm },
  section: { gap: SPACING.sm },
});
