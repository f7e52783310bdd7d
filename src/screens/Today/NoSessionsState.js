import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { EmptyState } from '../../components/EmptyState';
import { WebAppButton } from '../../components/WebAppButton';

export function NoSessionsState({ isCalendarEmpty }) {
  return (
    <EmptyState
      icon={CalendarDays}
      title="No sessions today"
      message={
        isCalendarEmpty
          ? 'Your calendar is empty. Add clients and appointments in the Stillnote web app, and they will appear here.'
          : 'Nothing is booked for today. Pull down to check for changes.'
      }
    >
      {isCalendarEmpty && <WebAppButton />}
    </EmptyState>
  );
}
