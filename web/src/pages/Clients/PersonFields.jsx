import { SimpleGrid, TextInput } from '@mantine/core';

import { DETAIL_LABELS, MAX_DETAIL_LENGTHS } from './clientDetails';

/**
 * The fields that the staff form and the intake form share. `isOwnDetails` turns on the browser's
 * autofill, which must not store or offer clients' details on a staff computer.
 */
export function PersonFields({ form, isOwnDetails = false }) {
  function getFieldProps(field, autoComplete) {
    return {
      label: DETAIL_LABELS[field],
      maxLength: MAX_DETAIL_LENGTHS[field],
      autoComplete: isOwnDetails ? autoComplete : 'off',
      ...form.getInputProps(field),
    };
  }

  return (
    <>
      <TextInput {...getFieldProps('fullName', 'name')} aria-required data-autofocus />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput {...getFieldProps('dateOfBirth', 'bday')} type="date" />
        <TextInput {...getFieldProps('pronouns', 'off')} autoCapitalize="none" />
        <TextInput {...getFieldProps('phone', 'tel')} type="tel" />
        <TextInput {...getFieldProps('email', 'email')} inputMode="email" autoCapitalize="none" />
      </SimpleGrid>
    </>
  );
}
