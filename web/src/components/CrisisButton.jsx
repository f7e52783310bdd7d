import { Button, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Phone } from 'lucide-react';
import { DEFAULT_CRISIS_LINES } from '../../../src/utils/crisisLines';
import { CrisisLineList } from './CrisisLineList';

export function CrisisButton({
  lines = DEFAULT_CRISIS_LINES,
  withinPortal = true,
  ...buttonProps
}) {
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button
        color="danger"
        variant="light"
        radius="md"
        leftSection={<Phone size={18} />}
        onClick={open}
        {...buttonProps}
      >
        Crisis lines
      </Button>
      <Modal opened={isOpen} onClose={close} title="Crisis lines" withinPortal={withinPortal}>
        <Text c="dimmed" mb="md">
          If a life is in danger, call 000.
        </Text>
        <CrisisLineList lines={lines} />
      </Modal>
    </>
  );
}
