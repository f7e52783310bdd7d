import { Anchor, Badge, Card, Group, Table, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { format } from 'date-fns/format';
import { Link } from 'react-router';
import { ListRow } from '../../components/ListRow';
import { useCounsellors } from '../../hooks/useCounsellors';
import classes from './AuditLog.module.css';
import { ACTIONS, describeDevice, describeEvent, getActorName, isRecordedLate } from './auditText';

function formatEventTime(time) {
  return format(time, 'd MMM yyyy, h:mm:ss aaa');
}

function ActionBadge({ event }) {
  const { label, color } = ACTIONS[event.action];
  return <Badge color={color}>{label}</Badge>;
}

function EventTime({ event }) {
  return (
    <>
      <time dateTime={event.at}>{formatEventTime(event.at)}</time>
      {isRecordedLate(event) && (
        <Text size="xs" c="dimmed">
          Received {formatEventTime(event.recordedAt)}
        </Text>
      )}
    </>
  );
}

function ClientLink({ event }) {
  return (
    event.clientName && (
      <Anchor component={Link} to={`/clients/${event.clientId}`} inherit fw={600} display="block">
        {event.clientName}
      </Anchor>
    )
  );
}

function EventTable({ events, counsellors }) {
  return (
    <Table aria-label="Audit events" className={classes.table}>
      <Table.Thead>
        <Table.Tr>
          {['Time', 'Person', 'Action', 'Client', 'Device'].map(heading => (
            <Table.Th key={heading}>{heading}</Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {events.map(event => (
          <Table.Tr key={event.sequence}>
            <Table.Td className={classes.time}>
              <EventTime event={event} />
            </Table.Td>
            <Table.Td fw={600}>{getActorName(event)}</Table.Td>
            <Table.Td>
              <Group gap={0} wrap="nowrap">
                <div className={classes.badge}>
                  <ActionBadge event={event} />
                </div>
                {describeEvent(event, counsellors)}
              </Group>
            </Table.Td>
            <Table.Td>
              <ClientLink event={event} />
            </Table.Td>
            <Table.Td className={classes.device} title={event.deviceId}>
              {describeDevice(event)}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function EventList({ events, counsellors }) {
  return events.map(event => (
    <ListRow
      key={event.sequence}
      title={describeEvent(event, counsellors)}
      subtitle={
        <>
          <ClientLink event={event} />
          <div>
            {getActorName(event)} · {describeDevice(event)}
          </div>
          <EventTime event={event} />
        </>
      }
      trailing={<ActionBadge event={event} />}
    />
  ));
}

export function AuditEvents({ events }) {
  const { data: counsellors = [] } = useCounsellors();
  const isTableWidth = useMediaQuery('(width >= 75em)', undefined, {
    getInitialValueInEffect: false,
  });
  const Events = isTableWidth ? EventTable : EventList;

  return (
    <Card p={0}>
      <Events events={events} counsellors={counsellors} />
    </Card>
  );
}
