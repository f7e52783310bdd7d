import { Flex, Group, Text } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';

const ICONS = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({ color = 'primary', icon: Icon = ICONS[color], children }) {
  return (
    <Group
      role={color === 'danger' ? 'alert' : 'status'}
      bg={`var(--color-${color}-container)`}
      c={color}
      bdrs="md"
      px="sm"
      py={10}
      gap="xs"
      align="flex-start"
      wrap="nowrap"
    >
      <Flex h={20} align="center">
        <Icon size={18} />
      </Flex>
      <Text component="div" size="sm" fw={600} lh="20px" miw={0} style={{ whiteSpace: 'pre-line' }}>
        {children}
      </Text>
    </Group>
  );
}
