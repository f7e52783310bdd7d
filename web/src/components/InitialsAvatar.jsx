import { Avatar } from '@mantine/core';
import { getInitials } from '../../../src/utils/names';

export function InitialsAvatar({ name, size = 40 }) {
  return (
    <Avatar size={size} aria-hidden styles={{ placeholder: { fontSize: size * 0.35 } }}>
      {getInitials(name)}
    </Avatar>
  );
}
