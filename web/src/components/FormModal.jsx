import { Button, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useFocusRestore } from '../hooks/useFocusRestore';
import { useIsPhoneWidth } from '../hooks/useIsPhoneWidth';
import { useUnloadPrompt } from '../hooks/useUnsavedChangesPrompt';
import { FormActions } from './FormActions';

/** A modal for a form. While `isDirty`, Escape and the close button ask before discarding it. */
export function FormModal({ opened, onClose, title, isDirty, size, children }) {
  const isPhoneWidth = useIsPhoneWidth();
  const [isConfirming, confirmation] = useDisclosure();
  useUnloadPrompt(opened && isDirty);
  useFocusRestore(opened);

  function discardChanges() {
    confirmation.close();
    onClose();
  }

  return (
    <>
      <Modal
        opened={opened}
        onClose={isDirty ? confirmation.open : onClose}
        closeOnEscape={!isConfirming}
        title={title}
        size={size}
        fullScreen={isPhoneWidth}
        radius={isPhoneWidth ? 0 : 'xl'}
      >
        {children}
      </Modal>
      <Modal
        opened={isConfirming}
        onClose={confirmation.close}
        title="Discard your changes?"
        size="sm"
        zIndex={250}
      >
        <Text>What you entered hasn’t been saved.</Text>
        <FormActions>
          <Button variant="default" onClick={confirmation.close} data-autofocus>
            Keep editing
          </Button>
          <Button color="danger" onClick={discardChanges}>
            Discard
          </Button>
        </FormActions>
      </Modal>
    </>
  );
}
