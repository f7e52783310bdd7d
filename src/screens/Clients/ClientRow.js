import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { describeBirth, formatDay, formatDayAndTime } from '../../utils/dates';

function describeNextAppointment(startsAt, now) {
  if (startsAt === null) {
    return 'Nothing booked';
  }
  return isSameDay(startsAt, now)
    ? formatDayAndTime(startsAt, now)
    : `Next ${formatDay(startsAt, now)}`;
}

export const ClientRow = memo(function ClientRowContent({ client, now, onOpen }) {
  const isClosed = client.status === 'closed';
  const details = [
    describeBirth(client.dateOfBirth),
    client.pronouns,
    describeNextAppointment(client.nextAppointmentAt, now),
  ];
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      subtitle={details.filter(Boolean).join(' · ')}
      badge={isClosed && <Badge label="Closed" />}
      accessibilityLabel={[client.fullName, ...details, isClosed && 'Closed']
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(client.id)}
    />
  );
});
