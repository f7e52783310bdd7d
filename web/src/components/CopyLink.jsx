import { Button, Group, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';

export function CopyLink({ label, url }) {
  const clipboard = useClipboard({ timeout: 3000 });

  return (
    <Group align="flex-end" gap="xs">
      <TextInput
        label={label}
        value={url}
        readOnly
        flex="1 1 12rem"
        onFocus={event => event.target.select()}
        error={clipboard.error && 'Select the link and copy it yourself.'}
      />
      <Button
        leftSection={clipboard.copied ? <Check size={18} /> : <Copy size={18} />}
        onClick={() => clipboard.copy(url)}
        aria-live="polite"
        data-autofocus
      >
        {clipboard.copied ? 'Copied' : 'Copy link'}
      </Button>
    </Group>
  );
}
