import { PasswordInput } from '@mantine/core';
import { hasLength, matchesField } from '@mantine/form';

export const NEW_PASSWORD_VALUES = { newPassword: '', repeatedPassword: '' };

export const NEW_PASSWORD_RULES = {
  newPassword: hasLength({ min: 12, max: 200 }, 'Use between 12 and 200 characters.'),
  repeatedPassword: matchesField('newPassword', 'The two passwords are different.'),
};

export function NewPasswordFields({ form }) {
  return (
    <>
      <PasswordInput
        label="New password"
        description="At least 12 characters. Try a few unrelated words."
        autoComplete="new-password"
        {...form.getInputProps('newPassword')}
      />
      <PasswordInput
        label="Repeat new password"
        autoComplete="new-password"
        {...form.getInputProps('repeatedPassword')}
      />
    </>
  );
}
