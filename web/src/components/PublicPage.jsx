import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { BrandMark } from './BrandMark';
import { CrisisButton } from './CrisisButton';
import classes from './PublicPage.module.css';

/** A centred page for visitors without a session. */
export function PublicPage({
  title,
  documentTitle = title,
  subtitle,
  width = 420,
  crisisLines,
  children,
}) {
  useDocumentTitle(`${documentTitle} · Stillnote`);

  return (
    <div className={classes.page}>
      <Group component="header" justify="flex-end" gap={0}>
        <CrisisButton lines={crisisLines} withinPortal={false} />
      </Group>
      <Stack component="main" className={classes.content} maw={width} gap="lg">
        <Stack align="center" gap="xs" ta="center">
          <BrandMark size={64} />
          <Title order={1} mt="xs">
            {title}
          </Title>
          {subtitle && <Text c="dimmed">{subtitle}</Text>}
        </Stack>
        {children}
      </Stack>
    </div>
  );
}
