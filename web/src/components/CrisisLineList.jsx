import { Card, ThemeIcon } from '@mantine/core';
import { Phone } from 'lucide-react';
import { ListRow } from './ListRow';

export function buildDialUrl(phone) {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

export function CrisisLineList({ lines }) {
  return (
    <Card p={0}>
      {lines.map(({ label, phone }, index) => (
        <ListRow
          key={index}
          href={buildDialUrl(phone)}
          title={label}
          subtitle={phone}
          trailing={
            <ThemeIcon
              size={40}
              radius={20}
              color={phone === '000' ? 'danger' : 'primary'}
              variant={phone === '000' ? 'filled' : 'light'}
            >
              <Phone size={18} />
            </ThemeIcon>
          }
        />
      ))}
    </Card>
  );
}
