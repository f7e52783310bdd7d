import { Button, Card, PasswordInput, Stack } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { Lock } from 'lucide-react';
import { changePassword } from '../../../../src/api/account';
import { apiClient } from '../../apiClient';
import { FormModal } from '../../components/FormModal';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import {
  NEW_PASSWORD_RULES,
  NEW_PASSWORD_VALUES,
  NewPasswordFields,
} from '../../components/NewPasswordFields';
import { Notice } from '../../components/Notice';
import { SubmitActions } from '../../components/SubmitActions';
import { Section } from '../../components/Section';
import { getErrorMessage } from '../../errors';
import { showSuccess } from '../../notifications';
import { queryClient } from '../../queryClient';
import { DEVICES_QUERY_KEY } from './DevicesSection';
import { PASSWORD_ERRORS } from './passwordErrors';

function ChangePasswordModal({ onClose }) {
  const form = useForm({
    initialValues: { currentPassword: '', ...NEW_PASSWORD_VALUES },
    validate: {
      currentPassword: isNotEmpty('Enter your current password.'),
      ...NEW_PASSWORD_RULES,
    },
  });
  const change = useMutation({
    mutationFn: ({ currentPassword, newPassword }) =>
      changePassword(apiClient, { currentPassword, newPassword }),
    gcTime: 0,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
      showSuccess('Password changed. Your other devices have been signed out.');
      onClose();
    },
    onError: error => form.setErrors({ currentPassword: PASSWORD_ERRORS[error.code] }),
  });

  return (
    <FormModal onClose={onClose} title="Change password">
      <Stack component="form" noValidate onSubmit={form.onSubmit(values => change.mutate(values))}>
        <PasswordInput
          label="Current password"
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps('currentPassword')}
        />
        <NewPasswordFields form={form} />
        {change.isError && !PASSWORD_ERRORS[change.error.code] && (
          <Notice color="danger">{getErrorMessage(change.error)}</Notice>
        )}
        <SubmitActions label="Save password" mutation={change} onCancel={onClose} />
      </Stack>
    </FormModal>
  );
}

export function PasswordSection() {
  const [isChanging, change] = useDisclosure();

  return (
    <Section title="Password">
      <Card p={0}>
        <ListRow
          leading={<IconTile icon={Lock} />}
          title="Your password"
          subtitle="Changing it signs out your other devices."
          trailing={
            <Button variant="subtle" px="sm" aria-label="Change password" onClick={change.open}>
              Change
            </Button>
          }
        />
      </Card>
      {isChanging && <ChangePasswordModal onClose={change.close} />}
    </Section>
  );
}
