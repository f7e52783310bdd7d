import { Button, Modal, Stack } from '@mantine/core';
import { getErrorMessage } from '../errors';
import { useFocusRestore } from '../hooks/useFocusRestore';
import { FormActions } from './FormActions';
import { Notice } from './Notice';

/** Asks before running `mutation`, and stays open to show its failure. */
export function ConfirmModal({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  color = 'danger',
  mutation,
  describeError = getErrorMessage,
  onClose,
  children,
}) {
  useFocusRestore();

  return (
    <Modal opened onClose={onClose} title={title}>
      <Stack gap="sm">
        {children}
        {mutation.isError && <Notice color="danger">{describeError(mutation.error)}</Notice>}
      </Stack>
      <FormActions>
        <Button variant="default" onClick={onClose} data-autofocus>
          {cancelLabel}
        </Button>
        <Button color={color} loading={mutation.isPending} onClick={() => mutation.mutate()}>
          {confirmLabel}
        </Button>
      </FormActions>
    </Modal>
  );
}
