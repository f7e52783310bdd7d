import { Button, Modal, Text } from '@mantine/core';
import { useFocusRestore } from '../hooks/useFocusRestore';
import { FormActions } from './FormActions';

const ABOVE_FORM_MODAL = 250;

export function DiscardChangesModal({
  title = 'Discard your changes?',
  discardLabel = 'Discard',
  onKeep,
  onDiscard,
}) {
  useFocusRestore();
  return (
    <Modal opened onClose={onKeep} title={title} size="sm" zIndex={ABOVE_FORM_MODAL}>
      <Text>What you entered hasn’t been saved.</Text>
      <FormActions>
        <Button variant="default" onClick={onKeep} data-autofocus>
          Keep editing
        </Button>
        <Button color="danger" onClick={onDiscard}>
          {discardLabel}
        </Button>
      </FormActions>
    </Modal>
  );
}
