import { Checkbox, Stack, TextInput } from '@mantine/core';
import { hasLength, isEmail, useForm } from '@mantine/form';
import { inviteMember } from '../../../../src/api/team';
import { apiClient } from '../../apiClient';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { SubmitActions } from '../../components/SubmitActions';
import { getErrorMessage } from '../../errors';
import { InvitationLinkModal } from './InvitationLinkModal';
import { useTeamMutation } from './useTeamMutation';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const EMAIL_ERRORS = {
  email_in_use: 'Someone already has an account with this email.',
  invalid_request: INVALID_EMAIL_MESSAGE,
};

export function InviteModal({ onClose }) {
  const form = useForm({
    initialValues: { displayName: '', email: '', isPracticeAdmin: false },
    validate: {
      displayName: hasLength({ min: 1, max: 200 }, 'Enter their name.'),
      email: isEmail(INVALID_EMAIL_MESSAGE),
    },
  });
  const invite = useTeamMutation({
    mutationFn: member => inviteMember(apiClient, member),
    onError: error => form.setErrors({ email: EMAIL_ERRORS[error.code] }),
  });

  if (invite.isSuccess) {
    return (
      <InvitationLinkModal
        displayName={form.values.displayName}
        link={invite.data}
        onClose={onClose}
      />
    );
  }
  return (
    <FormModal onClose={onClose} title="Invite a colleague" isDirty={form.isDirty()}>
      <Stack component="form" noValidate onSubmit={form.onSubmit(member => invite.mutate(member))}>
        <TextInput
          label="Full name"
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('displayName')}
        />
        <TextInput label="Email" type="email" autoComplete="off" {...form.getInputProps('email')} />
        <Checkbox
          label="Practice admin"
          description="Can manage the team, edit the crisis lines and read the audit log."
          {...form.getInputProps('isPracticeAdmin', { type: 'checkbox' })}
        />
        {invite.isError && !EMAIL_ERRORS[invite.error.code] && (
          <Notice color="danger">{getErrorMessage(invite.error)}</Notice>
        )}
        <SubmitActions label="Create invitation link" mutation={invite} onCancel={onClose} />
      </Stack>
    </FormModal>
  );
}
