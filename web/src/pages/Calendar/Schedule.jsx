import { Card, Loader } from '@mantine/core';
import { isSameMonth } from 'date-fns/isSameMonth';
import { CalendarDays } from 'lucide-react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useIsPhoneWidth } from '../../hooks/useIsPhoneWidth';
import { Agenda } from './Agenda';
import { CalendarGrid } from './CalendarGrid';
import classes from './CalendarGrid.module.css';

const EMPTY_TITLES = {
  day: 'No appointments on this day',
  week: 'No appointments this week',
  month: 'No appointments this month',
};

function PhoneSchedule({ query, appointments, view, date, onOpen }) {
  const listed = appointments.filter(
    ({ startsAt }) => view !== 'month' || isSameMonth(startsAt, date),
  );
  if (query.isPending) {
    return <LoadingState />;
  }
  if (listed.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={EMPTY_TITLES[view]}
        message="Choose New appointment to book one."
      />
    );
  }
  return <Agenda appointments={listed} hasDayHeadings={view !== 'day'} onOpen={onOpen} />;
}

/** A grid, or at phone width a list, since seven columns leave no room for a name. */
export function Schedule(props) {
  const { query, ...gridProps } = props;
  const isPhoneWidth = useIsPhoneWidth();

  if (query.isLoadingError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  if (isPhoneWidth) {
    return <PhoneSchedule {...props} />;
  }
  return (
    <Card p={0} className={classes.calendar}>
      <CalendarGrid {...gridProps} />
      {query.isPending && (
        <div className={classes.message} role="status" aria-label="Loading">
          <Loader size="sm" />
        </div>
      )}
      {query.isSuccess && props.appointments.length === 0 && (
        <div className={classes.message} role="status">
          <strong>{EMPTY_TITLES[props.view]}</strong>
          Click a free {props.view === 'month' ? 'day' : 'time'} to book one.
        </div>
      )}
    </Card>
  );
}
