import { Anchor, Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { Link } from 'react-router';
import { createAppointments, updateAppointments } from '../../../../src/api/appointments';
import { apiClient } from '../../apiClient';
import { FormActions } from '../../components/FormActions';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { showSuccess } from '../../notifications';
import { ClientField, DetailFields, RecurrenceFields, ScopeField } from './AppointmentFields';
import {
  APPOINTMENT_RULES,
  buildCreateRequest,
  buildExistingValues,
  buildNewValues,
  buildUpdateRequest,
} from './appointmentForm';
import { describeAppointmentError, describeAppointmentCount } from './appointmentText';
import { CancelAppointmentModal } from './CancelAppointmentModal';
import { useAppointmentMutation } from './useCalendar';

/** Edits `appointment`, or without one books a new appointment that starts from `defaults`. */
export function AppointmentFormModal({ appointment, defaults, onClose, onSaved }) {
  const [isCancelling, cancellation] = useDisclosure();
  const form = useForm({
    initialValues: appointment ? buildExistingValues(appointment) : buildNewValues(defaults),
    validate: APPOINTMENT_RULES,
    transformValues: appointment ? buildUpdateRequest : buildCreateRequest,
  });
  const save = useAppointmentMutation({
    mutationFn: request =>
      appointment
        ? updateAppointments(apiClient, appointment.id, request)
        : createAppointments(apiClient, request),
    onSuccess: ({ ids }, request) => {
      showSuccess(`${describeAppointmentCount(ids)} ${appointment ? 'changed' : 'booked'}.`);
      onSaved(request);
    },
  });

  const isSeries = Boolean(form.values.intervalWeeks || appointment?.seriesId);

  if (isCancelling) {
    return (
      <CancelAppointmentModal
        appointment={appointment}
        onClose={cancellation.close}
        onCancelled={onClose}
      />
    );
  }
  return (
    <FormModal
      onClose={onClose}
      title={appointment?.client.fullName ?? 'New appointment'}
      isDirty={form.isDirty()}
      size={560}
    >
      <Stack component="form" noValidate onSubmit={form.onSubmit(request => save.mutate(request))}>
        {appointment ? (
          <Anchor
            component={Link}
            to={`/clients/${appointment.client.id}`}
            fw={600}
            w="fit-content"
          >
            Open client record
          </Anchor>
        ) : (
          <ClientField form={form} />
        )}
        <DetailFields form={form} />
        {!appointment && <RecurrenceFields form={form} />}
        {appointment?.seriesId && <ScopeField {...form.getInputProps('scope')} />}
        <TimeZoneNote practiceRule={isSeries && 'A series follows daylight saving in'} />
        {save.isError && <Notice color="danger">{describeAppointmentError(save.error)}</Notice>}
        <FormActions>
          {appointment && (
            <Button variant="default" mr="auto" onClick={cancellation.open}>
              Cancel appointment
            </Button>
          )}
          <Button type="submit" loading={save.isPending}>
            {appointment ? 'Save changes' : 'Book appointment'}
          </Button>
        </FormActions>
      </Stack>
    </FormModal>
  );
}
