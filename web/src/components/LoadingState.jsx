import { Card, Skeleton } from '@mantine/core';
import { ListRow } from './ListRow';

export function LoadingState({ rowCount = 4 }) {
  return (
    <Card p={0} role="status" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <ListRow
          key={index}
          leading={<Skeleton height={40} width={40} radius="md" />}
          title={<Skeleton height={12} width="45%" my={5} />}
          subtitle={<Skeleton height={10} width="70%" my={5} />}
        />
      ))}
    </Card>
  );
}
