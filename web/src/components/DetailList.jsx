import { Card, Text } from '@mantine/core';

import classes from './DetailList.module.css';

/** A card of labelled values. `items` is a list of `{label, value, note?}`. */
export function DetailList({ items }) {
  return (
    <Card component="dl" p={0} m={0}>
      {items.map(({ label, value, note }) => (
        <div key={label} className={classes.row}>
          <dt className={classes.label}>{label}</dt>
          <dd className={classes.value}>
            {value || (
              <Text span c="dimmed">
                Not given
              </Text>
            )}
            {note}
          </dd>
        </div>
      ))}
    </Card>
  );
}
