import { ActionIcon, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';

/** Steps through `itemCount` items, `pageSize` at a time. Renders nothing for a single page. */
export function Pager({ pageIndex, pageSize, itemCount, onChange }) {
  if (itemCount <= pageSize) {
    return null;
  }
  const start = pageIndex * pageSize;
  const end = Math.min(start + pageSize, itemCount);
  const [first, last, total] = [start + 1, end, itemCount].map(number =>
    number.toLocaleString('en-AU'),
  );
  return (
    <Group justify="center" gap="sm">
      <ActionIcon
        variant="light"
        aria-label="Previous page"
        disabled={start === 0}
        onClick={() => onChange(pageIndex - 1)}
      >
        <ChevronLeft size={18} />
      </ActionIcon>
      <Text size="sm" c="dimmed" fw={600} aria-live="polite">
        {first}–{last} of {total}
      </Text>
      <ActionIcon
        variant="light"
        aria-label="Next page"
        disabled={end === itemCount}
        onClick={() => onChange(pageIndex + 1)}
      >
        <ChevronRight size={18} />
      </ActionIcon>
    </Group>
  );
}
