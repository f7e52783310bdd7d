import { Button, Card, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { getFirstName } from '../../../../src/utils/names';
import {
  NEW_PASSWORD_RULES,
  NEW_PASSWORD_VALUES,
  NewPasswordFields,
} from '../../components/NewPasswordFields';
import { PublicPage } from '../../components/PublicPage';

export function PasswordStep({ invitation, onSubmit }) {
  const form = useForm({ initialValues: NEW_PASSWORD_VALUES, validate: NEW_PASSWORD_RULES });

  return (
    <PublicPage
      title={`Welcome, ${getFirstName(invitation.displayName)}`}
      documentTitle="Choose a password"
      subtitle={`You’ve been invited to ${invitation.practiceName} on Stillnote. Choose a password, then connect an authenticator app.`}
    >
      <Card
        component="form"
        noValidate
        onSubmit={form.onSubmit(values => onSubmit(values.newPassword))}
      >
        <Stack>
          <TextInput label="Email" autoComplete="username" value={invitation.email} readOnly />
          <NewPasswordFields form={form} />
          <Button type="submit" h={52}>
            Continue
          </Button>
        </Stack>
      </Card>
    </PublicPage>
  );
}
