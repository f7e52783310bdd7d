import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import { Link } from 'react-router';
import classes from './Page.module.css';

/**
 * A signed-in page. Pass `documentTitle` when `title` is a client's name, because the browser
 * stores document titles in its history.
 */
export function Page({
  title,
  documentTitle = title,
  subtitle,
  actions,
  back,
  maxWidth,
  children,
}) {
  useDocumentTitle(`${documentTitle} · Stillnote`);

  return (
    <Stack gap="lg" maw={maxWidth}>
      <div>
        {back && (
          <Button
            component={Link}
            to={back.to}
            variant="transparent"
            leftSection={<ChevronLeft size={18} />}
            className={classes.backLink}
          >
            {back.label}
          </Button>
        )}
        <Group justify="space-between" gap="sm" mih={44}>
          <div className={classes.heading}>
            <Title order={1}>{title}</Title>
            {subtitle && (
              <Text component="div" c="dimmed" mt={4}>
                {subtitle}
              </Text>
            )}
          </div>
          {actions && <Group gap="sm">{actions}</Group>}
        </Group>
      </div>
      {children}
    </Stack>
  );
}
