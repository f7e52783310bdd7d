import { Card, Group, List, Radio, SimpleGrid, Text } from '@mantine/core';

import { IconTile } from '../../components/IconTile';
import { CONSENT_ICONS } from '../../consentIcons';
import classes from './ConsentQuestion.module.css';

const OPTIONS = [
  { value: 'yes', label: 'Yes, I agree' },
  { value: 'no', label: 'No, not now' },
];

/** `data-path` goes on the first option, which is where the form moves focus after an error. */
export function ConsentQuestion({ statement, 'data-path': path, ...groupProps }) {
  return (
    <Card>
      <Radio.Group
        label={
          <Group component="span" gap="sm" wrap="nowrap">
            <IconTile icon={CONSENT_ICONS[statement.kind]} />
            <Text span fw={800} c="var(--color-text)">
              {statement.title}
            </Text>
          </Group>
        }
        size="md"
        {...groupProps}
      >
        <List spacing={6} mt={4} mb="md">
          {statement.points.map(point => (
            <List.Item key={point}>{point}</List.Item>
          ))}
        </List>
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs" mb={groupProps.error ? 'xs' : 0}>
          {OPTIONS.map((option, index) => (
            <Radio
              key={option.value}
              {...option}
              data-path={index === 0 ? path : undefined}
              classNames={{ root: classes.option, inner: classes.control, label: classes.label }}
            />
          ))}
        </SimpleGrid>
      </Radio.Group>
    </Card>
  );
}
