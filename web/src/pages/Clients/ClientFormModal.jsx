import { Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { flushSync } from 'react-dom';
import { useNavigate } from 'react-router';

import { createClient, updateClient } from '../../../../src/api/clientAdmin';
import { apiClient } from '../../apiClient';
import { findSameNameClient } from '../../clientSearch';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { SubmitActions } from '../../components/SubmitActions';
import { getErrorMessage } from '../../errors';
import { useClientMutation } from '../../hooks/useClientMutation';
import { useClients } from '../../hooks/useClients';
import { showSuccess } from '../../notifications';
import {
  DETAIL_LABELS,
  DETAIL_VALIDATORS,
  focusFirstError,
  MAX_DETAIL_LENGTHS,
  showFieldErrors,
} from './clientDetails';
import { PersonFields } from './PersonFields';

const FIELDS = Object.keys(DETAIL_LABELS);

/** Edits `client`, or creates one when it is omitted. */
export function ClientFormModal({ client, onClose }) {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: Object.fromEntries(FIELDS.map(field => [field, client?.[field] ?? ''])),
    validate: DETAIL_VALIDATORS,
  });
  const { data: clients = [] } = useClients();
  const sameNameClient = findSameNameClient(clients, form.values.fullName, client?.id);

  const save = useClientMutation({
    mutationFn: values => {
      // Sending only the edited fields keeps a colleague's concurrent edits to the others.
      const changes = Object.fromEntries(
        FIELDS.filter(field => form.isDirty(field)).map(field => [
          field,
          field === 'dateOfBirth' ? values[field] || null : values[field],
        ]),
      );
      return client
        ? updateClient(apiClient, client.id, changes)
        : createClient(apiClient, changes);
    },
    onSuccess: createdClient => {
      // The modal has to unmount first, or its unsaved changes prompt would block the navigation.
      flushSync(onClose);
      showSuccess(client ? 'Details saved.' : 'Client added.');
      if (!client) {
        navigate(`/clients/${createdClient.id}`);
      }
    },
    onError: error => showFieldErrors(form, error),
  });

  return (
    <FormModal
      onClose={onClose}
      title={client ? 'Edit details' : 'New client'}
      isDirty={form.isDirty()}
      size="lg"
    >
      <form
        onSubmit={form.onSubmit(
          values => save.mutate(values),
          errors => focusFirstError(form, errors),
        )}
      >
        <Stack>
          {!client && (
            <Text c="dimmed">Only the name is needed. An intake form can fill in the rest.</Text>
          )}
          <PersonFields form={form} />
          <TextInput
            label={DETAIL_LABELS.emergencyContact}
            description="Name, relationship and phone number"
            maxLength={MAX_DETAIL_LENGTHS.emergencyContact}
            autoComplete="off"
            {...form.getInputProps('emergencyContact')}
          />
          {sameNameClient && form.isDirty('fullName') && save.isIdle && (
            <Notice color="warning">
              You already have a client called {sameNameClient.fullName}. Carry on only if this is
              someone else.
            </Notice>
          )}
          {save.isError && <Notice color="danger">{getErrorMessage(save.error)}</Notice>}
        </Stack>
        <SubmitActions label={client ? 'Save' : 'Add client'} mutation={save} onCancel={onClose} />
      </form>
    </FormModal>
  );
}
