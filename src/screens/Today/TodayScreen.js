import { FlashList } from '@shopify/flash-list';

import { Header } from '../../components/Header';
import { ListCell } from '../../components/ListCell';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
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
  const pullToRefresh = usePullToRefresh(today.refresh);
  const { appointments, notes } = today;

  const date = (
    <Text variant="secondary" maxFontSizeMultiplier={1.3}>
      {formatDay(now)}
    </Text>
  );

  return (
    <Screen header={<Header title="Today" trailing={date} />} isScrollable={false}>
      <FlashList
        {...pullToRefresh}
        testID="schedule"
        data={appointments}
        keyExtractor={appointment => appointment.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={<DayOverview today={today} now={now} />}
        renderItem={({ item: appointment, index }) => (
          <ListCell isFirst={index === 0} isLast={index === appointments.length - 1}>
            <AppointmentRow
              appointment={appointment}
              onPress={() => navigation.navigate(...getAppointmentRoute(appointment, notes))}
            />
          </ListCell>
        )}
      />
    </Screen>
  );
}
