import { Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { grantConsent } from '../../../../src/api/clientAdmin';
import { CONSENT_LABELS } from '../../../../src/utils/consents';
import { apiClient } from '../../apiClient';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { SubmitActions } from '../../components/SubmitActions';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { getErrorMessage } from '../../errors';
import { useClientMutation } from '../../hooks/useClientMutation';
import { formatToday } from '../../isoDates';
import { showSuccess } from '../../notifications';

const PAST_EXPIRY_MESSAGE = 'Choose today or a later day.';

export function GrantConsentModal({ client, kind, onClose }) {
  const label = CONSENT_LABELS[kind];
  const form = useForm({
    initialValues: { expiresOn: '' },
    validate: {
      expiresOn: date => (date && date < formatToday() ? PAST_EXPIRY_MESSAGE : null),
    },
  });
  const grant = useClientMutation({
    mutationFn: ({ expiresOn }) =>
      grantConsent(apiClient, client.id, {
        kind,
        expiresOn: expiresOn || null,
      }),
    onSuccess: () => {
      onClose();
      showSuccess(`${label} consent recorded.`);
    },
  });

  return (
    <FormModal onClose={onClose} title={`${label} consent`} isDirty={form.isDirty()}>
      <form onSubmit={form.onSubmit(values => grant.mutate(values))}>
        <Stack>
          <Text>
            Record this once {client.fullName} has agreed. It starts now and replaces any earlier
            consent of this kind.
          </Text>
          <TextInput
            type="date"
            label="Valid until"
            description="Includes that day. Leave it empty for no expiry."
            data-autofocus
            {...form.getInputProps('expiresOn')}
          />
          <TimeZoneNote practiceRule="The last day ends at midnight in" />
          {grant.isError && (
            <Notice color="danger">
              {getErrorMessage(grant.error, {
                expiry_in_past: PAST_EXPIRY_MESSAGE,
              })}
            </Notice>
          )}
        </Stack>
        <SubmitActions label="Record consent" mutation={grant} onCancel={onClose} />
      </form>
    </FormModal>
  );
}
