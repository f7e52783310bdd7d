import { Card, Stack, Text } from '@mantine/core';
import { IconTile } from './IconTile';

export function EmptyState({ icon, color, title, message, action, role }) {
  return (
    <Card py={40} role={role}>
      <Stack align="center" gap={4} ta="center" maw={400} mx="auto">
        <IconTile icon={icon} color={color} size={56} />
        <Text size="lg" fw={800} mt="sm">
          {title}
        </Text>
        <Text c="dimmed" mb={action ? 'sm' : 0}>
          {message}
        </Text>
        {action}
      </Stack>
    </Card>
  );
}
