import { Badge, Card, Stack, Title } from '@mantine/core';
import { format } from 'date-fns/format';
import { formatTimeRange } from '../../../../src/utils/dates';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { STATUS_BADGES } from './appointmentText';

function AgendaRow({ appointment, onOpen }) {
  const { client, startsAt, endsAt, type, status } = appointment;
  const badge = STATUS_BADGES[status];

  return (
    <ListRow
      leading={<InitialsAvatar name={client.fullName} />}
      title={client.fullName}
      subtitle={`${formatTimeRange(startsAt, endsAt)} · ${type}`}
      trailing={status !== 'scheduled' && <Badge color={badge.color}>{badge.label}</Badge>}
      onClick={() => onOpen(appointment)}
    />
  );
}

export function Agenda({ appointments, hasDayHeadings, onOpen }) {
  const days = Map.groupBy(appointments, ({ startsAt }) => format(startsAt, 'EEEE d MMMM'));

  return [...days].map(([day, dayAppointments]) => (
    <Stack key={day} gap="xs">
      {hasDayHeadings && <Title order={2}>{day}</Title>}
      <Card p={0}>
        {dayAppointments.map(appointment => (
          <AgendaRow key={appointment.id} appointment={appointment} onOpen={onOpen} />
        ))}
      </Card>
    </Stack>
  ));
}
