import { Text } from '@mantine/core';
import { useState } from 'react';
import { cancelAppointments } from '../../../../src/api/appointments';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { showSuccess } from '../../notifications';
import { ScopeField } from './AppointmentFields';
import {
  describeAppointmentCount,
  describeAppointmentError,
  formatAppointmentTime,
} from './appointmentText';
import { useAppointmentMutation } from './useCalendar';

export function CancelAppointmentModal({ appointment, onClose, onCancelled }) {
  const [scope, setScope] = useState('single');
  const cancel = useAppointmentMutation({
    mutationFn: () => cancelAppointments(apiClient, appointment.id, scope),
    onSuccess: ({ ids }) => {
      showSuccess(`${describeAppointmentCount(ids)} cancelled.`);
      onCancelled();
    },
  });

  return (
    <ConfirmModal
      title="Cancel this appointment?"
      confirmLabel="Yes, cancel"
      cancelLabel="Keep it"
      mutation={cancel}
      describeError={describeAppointmentError}
      onClose={onClose}
    >
      <Text>
        {appointment.client.fullName}, {formatAppointmentTime(appointment)}. Stillnote sends no
        messages, so let them know yourself.
      </Text>
      {appointment.seriesId && <ScopeField value={scope} onChange={setScope} />}
    </ConfirmModal>
  );
}
