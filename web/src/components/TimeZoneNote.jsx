import { Group, Text } from '@mantine/core';
import { Globe } from 'lucide-react';
import { formatTimeZone, usePractice } from '../hooks/usePractice';

/**
 * Shown when the browser's time zone is not the practice's. `practiceRule` starts a sentence about
 * something that follows the practice's zone all the same.
 */
export function TimeZoneNote({ practiceRule }) {
  const { data: practice } = usePractice();
  const browserTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (!practice || practice.timeZone === browserTimeZone) {
    return null;
  }
  return (
    <Group gap={6} c="dimmed" wrap="nowrap" align="flex-start">
      <Globe size={16} style={{ flexShrink: 0, marginTop: 2 }} />
      <Text size="sm">
        Times are in this device’s time zone, {formatTimeZone(browserTimeZone)}.
        {practiceRule && ` ${practiceRule} the practice’s, ${formatTimeZone(practice.timeZone)}.`}
      </Text>
    </Group>
  );
}
