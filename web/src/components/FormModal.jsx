import { Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState } from 'react';
import { useFocusRestore } from '../hooks/useFocusRestore';
import { useIsPhoneWidth } from '../hooks/useIsPhoneWidth';
import { DiscardChangesModal } from './DiscardChangesModal';
import { UnsavedChangesPrompt } from './UnsavedChangesPrompt';

/** A modal for a form. While `isDirty`, closing it or leaving the page asks first. */
export function FormModal({ onClose, title, isDirty, size, children }) {
  const isPhoneWidth = useIsPhoneWidth();
  const [isConfirming, confirmation] = useDisclosure();
  const [isLeaving, setIsLeaving] = useState(false);
  useFocusRestore();

  return (
    <>
      <Modal
        opened
        onClose={isDirty ? confirmation.open : onClose}
        closeOnEscape={!isConfirming && !isLeaving}
        title={title}
        size={size}
        fullScreen={isPhoneWidth}
        radius={isPhoneWidth ? 0 : 'xl'}
      >
        {children}
      </Modal>
      {isDirty && <UnsavedChangesPrompt onOpenChange={setIsLeaving} />}
      {isConfirming && <DiscardChangesModal onKeep={confirmation.close} onDiscard={onClose} />}
    </>
  );
}
