import { Badge, Button, Group, Modal, Stack, Text } from '@mantine/core';
import { Link } from 'react-router';
import { FormActions } from '../../components/FormActions';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import { formatAppointmentTime, STATUS_BADGES } from './appointmentText';

const EXPLANATIONS = {
  inProgress: 'This session has been started on the phone, so it can’t be moved or cancelled.',
  done: 'This session has taken place, so it can’t be moved or cancelled.',
  cancelled: 'This time is free to book again.',
};

/** An appointment that is no longer scheduled, and so is read-only. */
export function AppointmentDetailsModal({ appointment, onClose }) {
  const badge = STATUS_BADGES[appointment.status];
  useFocusRestore();

  return (
    <Modal opened onClose={onClose} title={appointment.client.fullName}>
      <Stack gap="sm">
        <Group justify="space-between" align="flex-start" wrap="nowrap">
          <div>
            <Text fw={700}>{formatAppointmentTime(appointment)}</Text>
            <Text c="dimmed">{appointment.type}</Text>
          </div>
          <Badge color={badge.color}>{badge.label}</Badge>
        </Group>
        <Text>{EXPLANATIONS[appointment.status]}</Text>
      </Stack>
      <FormActions>
        <Button
          component={Link}
          to={`/clients/${appointment.client.id}`}
          variant="light"
          data-autofocus
        >
          Open client record
        </Button>
      </FormActions>
    </Modal>
  );
}
