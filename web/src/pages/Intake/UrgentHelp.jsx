import { Anchor, Card, Group, Text } from '@mantine/core';
import { buildDialUrl } from '../../components/CrisisLineList';

const VISIBLE_LINE_COUNT = 3;

export function UrgentHelp({ crisisLines }) {
  return (
    <Card component="aside" aria-label="Urgent help">
      <Text fw={800}>Nobody reads this form straight away</Text>
      <Text c="dimmed" mt={2}>
        If you don’t feel safe, or you need to talk to someone now, please call:
      </Text>
      <div>
        {crisisLines.slice(0, VISIBLE_LINE_COUNT).map(({ label, phone }, index) => (
          <Anchor key={index} href={buildDialUrl(phone)} display="block">
            <Group component="span" justify="space-between" wrap="nowrap" mih={44}>
              <Text span fw={600} c="var(--color-text)">
                {label}
              </Text>
              <Text span fw={800} flex="none">
                {phone}
              </Text>
            </Group>
          </Anchor>
        ))}
      </div>
    </Card>
  );
}
