import { Button, Checkbox, Group, NativeSelect, SegmentedControl, Stack } from '@mantine/core';
import { ChevronLeft, ChevronRight, Plus } from 'lucide-react';
import { useMemo, useState } from 'react';
import { Page } from '../../components/Page';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { buildCounsellorOptions, useCounsellors } from '../../hooks/useCounsellors';
import { formatIsoDate } from '../../isoDates';
import { AppointmentDetailsModal } from './AppointmentDetailsModal';
import { AppointmentFormModal } from './AppointmentFormModal';
import { AttentionPanel } from './AttentionPanel';
import classes from './CalendarPage.module.css';
import { formatPeriodTitle, isWeekendShown, shiftDate, VIEWS } from './calendarPeriod';
import { Schedule } from './Schedule';
import { useCalendar } from './useCalendar';

function PeriodButtons({ view, date, onDateChange }) {
  return (
    <Button.Group>
      <Button
        variant="light"
        px={12}
        aria-label={`Previous ${view}`}
        onClick={() => onDateChange(shiftDate(view, date, -1))}
      >
        <ChevronLeft size={18} />
      </Button>
      <Button variant="light" px={4} onClick={() => onDateChange(new Date())}>
        Today
      </Button>
      <Button
        variant="light"
        px={12}
        aria-label={`Next ${view}`}
        onClick={() => onDateChange(shiftDate(view, date, 1))}
      >
        <ChevronRight size={18} />
      </Button>
    </Button.Group>
  );
}

export function CalendarPage() {
  const { view, date, counsellorId, bookClientId, updateParams, appointmentsQuery } = useCalendar();
  const { data: counsellors = [] } = useCounsellors();
  const [showsCancelled, setShowsCancelled] = useState(false);
  const [booking, setBooking] = useState(bookClientId ? { clientId: bookClientId } : null);
  const [selected, setSelected] = useState(null);

  const allAppointments = appointmentsQuery.data;
  const hasCancelled = allAppointments?.some(({ status }) => status === 'cancelled');
  const appointments = useMemo(
    () => allAppointments?.filter(({ status }) => showsCancelled || status !== 'cancelled') ?? [],
    [allAppointments, showsCancelled],
  );
  const hasWeekend = isWeekendShown(view, date, appointments, Date.now());
  const isFormOpen = booking !== null || selected?.status === 'scheduled';

  function closeModal(changedParams) {
    setBooking(null);
    setSelected(null);
    updateParams({ bookClientId: null, ...changedParams });
  }

  return (
    <Page
      title={formatPeriodTitle(view, date, hasWeekend)}
      documentTitle="Calendar"
      actions={
        <>
          <SegmentedControl
            aria-label="View"
            className={classes.viewControl}
            data={VIEWS}
            value={view}
            onChange={value => updateParams({ view: value })}
          />
          <PeriodButtons
            view={view}
            date={date}
            onDateChange={value => updateParams({ date: formatIsoDate(value) })}
          />
          <Button
            className={classes.bookButton}
            leftSection={<Plus size={18} />}
            onClick={() => setBooking({})}
          >
            New appointment
          </Button>
        </>
      }
    >
      <div className={classes.columns}>
        {counsellors.length > 1 && (
          <NativeSelect
            className={classes.counsellor}
            aria-label="Counsellor"
            data={buildCounsellorOptions(counsellors)}
            value={counsellorId}
            onChange={event => updateParams({ counsellorId: event.target.value })}
          />
        )}
        <Stack gap="sm" className={classes.schedule}>
          <Schedule
            query={appointmentsQuery}
            appointments={appointments}
            view={view}
            date={date}
            hasWeekend={hasWeekend}
            onBook={setBooking}
            onOpen={setSelected}
            onOpenDay={day => updateParams({ view: 'day', date: formatIsoDate(day) })}
          />
          <Group justify="space-between">
            {hasCancelled && (
              <Checkbox
                label="Show cancelled appointments"
                checked={showsCancelled}
                onChange={event => setShowsCancelled(event.target.checked)}
              />
            )}
            <TimeZoneNote />
          </Group>
        </Stack>
        <div className={classes.attention}>
          <AttentionPanel />
        </div>
      </div>
      {isFormOpen && (
        <AppointmentFormModal
          appointment={selected}
          defaults={{ date, counsellorId, ...booking }}
          onClose={() => closeModal()}
          onSaved={saved =>
            closeModal({ date: formatIsoDate(saved.startsAt), counsellorId: saved.counsellorId })
          }
        />
      )}
      {selected && !isFormOpen && (
        <AppointmentDetailsModal appointment={selected} onClose={() => closeModal()} />
      )}
    </Page>
  );
}
