import { Group } from '@mantine/core';

export function FormActions({ children }) {
  return (
    <Group justify="flex-end" gap="sm" mt="md">
      {children}
    </Group>
  );
}
