import { Card, Group, Radio } from '@mantine/core';
import { format } from 'date-fns/format';

import { Section } from '../../components/Section';

const EXAMPLE_YEAR = 2000;

function formatDayAndMonth(day, month) {
  return format(new Date(EXAMPLE_YEAR, month - 1, day), 'd MMMM');
}

/** `example` is a date in the file whose first two numbers could each be the month. */
export function DateOrderQuestion({ example, value, onChange }) {
  const [first, second] = example.text.match(/\d+/g).map(Number);
  return (
    <Section title="Dates of birth">
      <Card>
        <Radio.Group
          label={`Which day is ${example.text}, in row ${example.number}?`}
          value={value ?? ''}
          onChange={onChange}
        >
          <Group gap="lg" mt={6}>
            <Radio value="dayFirst" label={`${formatDayAndMonth(first, second)} (day first)`} />
            <Radio value="monthFirst" label={`${formatDayAndMonth(second, first)} (month first)`} />
          </Group>
        </Radio.Group>
      </Card>
    </Section>
  );
}
