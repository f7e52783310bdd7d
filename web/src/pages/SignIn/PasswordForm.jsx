import { Button, Card, PasswordInput, Stack, Text, TextInput } from '@mantine/core';
import { isEmail, isNotEmpty, useForm } from '@mantine/form';
import { Lock, Mail } from 'lucide-react';
import { SignInError } from './SignInError';

export function PasswordForm({ signIn, fixedEmail }) {
  const { passwordMutation, error } = signIn;
  const form = useForm({
    initialValues: { email: fixedEmail ?? signIn.email, password: '' },
    validate: {
      email: isEmail('Enter your email address, like name@example.com.'),
      password: isNotEmpty('Enter your password.'),
    },
  });

  return (
    <Card
      component="form"
      noValidate
      onSubmit={form.onSubmit(values => passwordMutation.mutate(values))}
    >
      <Stack>
        <TextInput
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus={!form.values.email}
          readOnly={Boolean(fixedEmail)}
          leftSection={<Mail size={18} />}
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          autoFocus={Boolean(form.values.email)}
          leftSection={<Lock size={18} />}
          {...form.getInputProps('password')}
        />
        {error && <SignInError error={error} />}
        <Button type="submit" h={52} loading={passwordMutation.isPending}>
          Continue
        </Button>
        <Text size="sm" c="dimmed" ta="center">
          Forgotten your password, or lost your authenticator? A practice admin can send you a new
          invitation.
        </Text>
      </Stack>
    </Card>
  );
}
