import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useShowDialog } from '../../context/DialogContext';
import { useSubmission } from '../../hooks/useSubmission';
import { eraseSavedState, restoreSavedState } from '../../store/appLifecycle';
import { selectAuthStatus } from '../../store/auth/authSlice';

export function RestoreFailedScreen() {
  const dispatch = useDispatch();
  const showDialog = useShowDialog();
  const isKeyMissing = useSelector(selectAuthStatus) === 'keyMissing';
  const { submit, isSubmitting } = useSubmission();

  async function confirmErase() {
    const isConfirmed = await showDialog({
      title: 'Erase this phone’s copy?',
      message:
        'Notes that reached your practice’s server are safe. Any that were only on this phone can’t be recovered.',
      actions: [{ label: 'Erase', value: true, variant: 'danger' }],
    });
    if (isConfirmed) {
      await submit(() => dispatch(eraseSavedState()));
    }
  }

  return (
    <Screen
      isCentered
      footer={
        <Button
          label="Retry"
          icon={RefreshCw}
          isLoading={isSubmitting}
          onPress={() => submit(() => dispatch(restoreSavedState()))}
        />
      }
    >
      <EmptyState
        icon={KeyRound}
        tone="warning"
        title="Stillnote couldn’t open its storage"
        message={
          isKeyMissing
            ? 'The key that protects your notes on this phone is missing. Restart the phone and try again. Nothing has been erased.'
            : 'Nothing has been erased. Try again, and restart the phone if this keeps happening.'
        }
      >
        {isKeyMissing && <TextButton label="Erase and sign in again" onPress={confirmErase} />}
      </EmptyState>
    </Screen>
  );
}
