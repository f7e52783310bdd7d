import { PasswordInput, Stack, TextInput } from '@mantine/core';
import { hasLength, isNotEmpty, useForm } from '@mantine/form';
import { startRegistration } from '@simplewebauthn/browser';
import { useMutation } from '@tanstack/react-query';
import { registerPasskey, startPasskeyRegistration } from '../../../../src/api/account';
import { apiClient } from '../../apiClient';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { SubmitActions } from '../../components/SubmitActions';
import { getErrorMessage } from '../../errors';
import { getDeviceName } from '../../session/device';
import { PASSWORD_ERRORS } from './passwordErrors';

const ERROR_MESSAGES = {
  // The two upper-case codes come from @simplewebauthn/browser.
  ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED:
    'This device already holds a passkey for your account.',
  ERROR_PASSTHROUGH_SEE_CAUSE_PROPERTY: 'No passkey was made. Try again when you’re ready.',
  challenge_expired: 'That took a little too long. Please try again.',
  invalid_passkey: 'That passkey couldn’t be checked. Try another device or security key.',
  passkey_limit: 'You have 10 passkeys. Remove one first.',
};

async function addPasskey({ name, password }) {
  const optionsJSON = await startPasskeyRegistration(apiClient, password);
  await registerPasskey(apiClient, { name, credential: await startRegistration({ optionsJSON }) });
}

export function AddPasskeyModal({ onClose, onAdded }) {
  const form = useForm({
    initialValues: { name: getDeviceName(), password: '' },
    validate: {
      name: hasLength({ min: 1, max: 200 }, 'Enter a name that you’ll recognise.'),
      password: isNotEmpty('Enter your current password.'),
    },
  });
  const add = useMutation({
    mutationFn: addPasskey,
    gcTime: 0,
    onSuccess: onAdded,
    onError: error => form.setErrors({ password: PASSWORD_ERRORS[error.code] }),
  });

  return (
    <FormModal onClose={onClose} title="Add a passkey">
      <Stack component="form" noValidate onSubmit={form.onSubmit(values => add.mutate(values))}>
        <TextInput label="Passkey name" autoComplete="off" {...form.getInputProps('name')} />
        <PasswordInput
          label="Current password"
          description="To confirm it’s you. Your browser then asks where to keep the passkey."
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps('password')}
        />
        {add.isError && !PASSWORD_ERRORS[add.error.code] && (
          <Notice color="danger">{getErrorMessage(add.error, ERROR_MESSAGES)}</Notice>
        )}
        <SubmitActions label="Create passkey" mutation={add} onCancel={onClose} />
      </Stack>
    </FormModal>
  );
}
