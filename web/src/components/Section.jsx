import { Group, Stack, Text, Title } from '@mantine/core';
import { useId } from 'react';

export function Section({ title, description, action, children }) {
  const titleId = useId();

  return (
    <Stack component="section" aria-labelledby={titleId} gap="sm">
      <Group justify="space-between" align="flex-end" gap="sm">
        <Stack gap={2} flex="1 1 14rem">
          <Title order={2} id={titleId}>
            {title}
          </Title>
          {description && (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          )}
        </Stack>
        {action}
      </Group>
      {children}
    </Stack>
  );
}
