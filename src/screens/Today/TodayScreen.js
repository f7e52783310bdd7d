import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VirtualListCard } from '../../components/VirtualListCard';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatDay } from '../../utils/dates';
import { AppointmentRow } from './AppointmentRow';
import { DayOverview } from './DayOverview';
import { getAppointmentRoute } from './schedule';
import { useToday } from './useToday';

export function TodayScreen({ navigation }) {
  const now = useNow();
  const today = useToday(now);
  const pullToRefresh = usePullToRefresh(today.refreshDay);
  const { appointments, notes } = today;

  const date = (
    <Text variant="secondary" maxFontSizeMultiplier={1.3}>
      {formatDay(now)}
    </Text>
  );

  return (
    <Screen header={<Header title="Today" trailing={date} />} isScrollable={false}>
      <VirtualListCard
        {...pullToRefresh}
        testID="schedule"
        data={appointments}
        keyExtractor={appointment => appointment.id}
        ListHeaderComponent={<DayOverview today={today} now={now} />}
        renderRow={appointment => (
          <AppointmentRow
            appointment={appointment}
            onPress={() => navigation.navigate(...getAppointmentRoute(appointment, notes))}
          />
        )}
      />
    </Screen>
  );
}
