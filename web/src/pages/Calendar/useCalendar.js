import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { startOfToday } from 'date-fns/startOfToday';
import { fetchAppointments } from '../../../../src/api/appointments';
import { apiClient } from '../../apiClient';
import { useIsPhoneWidth } from '../../hooks/useIsPhoneWidth';
import { useSearchParamState } from '../../hooks/useSearchParamState';
import { useCurrentUser } from '../../hooks/useSession';
import { parseCompleteDate } from '../../isoDates';
import { getPeriod, VIEWS } from './calendarPeriod';

/** The view, date and counsellor in the URL, and the query of their appointments. */
export function useCalendar() {
  const [params, updateParams] = useSearchParamState();
  const user = useCurrentUser();
  const defaultView = useIsPhoneWidth() ? 'day' : 'week';

  const view = VIEWS.some(({ value }) => value === params.view) ? params.view : defaultView;
  const date = parseCompleteDate(params.date) ?? startOfToday();
  const counsellorId = params.counsellorId ?? user.id;

  const { start, end } = getPeriod(view, date);
  const range = { counsellorId, startsAt: start.toISOString(), endsAt: end.toISOString() };
  const appointmentsQuery = useQuery({
    queryKey: ['calendar', range],
    queryFn: () => fetchAppointments(apiClient, range),
    // The phone starts and finishes appointments while this page is open.
    refetchOnWindowFocus: true,
  });

  return {
    view,
    date,
    counsellorId,
    bookClientId: params.bookClientId,
    updateParams,
    appointmentsQuery,
  };
}

/** A mutation that refreshes everything that shows appointments, after a refusal too. */
export function useAppointmentMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => {
      for (const key of ['calendar', 'attention', 'clients']) {
        queryClient.invalidateQueries({ queryKey: [key] });
      }
    },
  });
}
