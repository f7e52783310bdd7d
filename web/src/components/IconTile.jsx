import { ThemeIcon } from '@mantine/core';

export function IconTile({ icon: Icon, color = 'primary', size = 40 }) {
  return (
    <ThemeIcon variant="light" color={color} size={size} radius={size * 0.3}>
      <Icon size={size * 0.48} />
    </ThemeIcon>
  );
}
