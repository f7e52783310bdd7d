import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDispatch, useSelector } from 'react-redux';

import { useShowDialog } from '../../context/DialogContext';
import { signOut } from '../../store/auth/authThunks';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectPendingWriteCount } from '../../store/notes';
import { formatCount } from '../../utils/plural';

function getWarning({ pendingWriteCount, isOnline }) {
  if (pendingWriteCount > 0) {
    return {
      icon: CloudUpload,
      title: `${formatCount(pendingWriteCount, 'change hasn’t', 'changes haven’t')} been sent`,
      message:
        'Your work stays encrypted on this phone, and is sent the next time you sign in here. Signing in needs a connection.',
    };
  }
  if (!isOnline) {
    return {
      icon: WifiOff,
      title: 'You’re offline',
      message: 'If you sign out now, you can’t sign in again until you have a connection.',
    };
  }
  return null;
}

/** Returns a function that signs out, after a warning if that would strand work or the user. */
export function useSignOut() {
  const dispatch = useDispatch();
  const showDialog = useShowDialog();
  const pendingWriteCount = useSelector(selectPendingWriteCount);
  const isOnline = useSelector(selectIsOnline);

  return async function confirmSignOut() {
    const warning = getWarning({ pendingWriteCount, isOnline });
    const isConfirmed =
      warning === null ||
      (await showDialog({
        ...warning,
        tone: 'warning',
        actions: [{ label: 'Sign out anyway', value: true, variant: 'tonal' }],
        cancelLabel: 'Stay signed in',
      }));
    if (isConfirmed) {
      dispatch(signOut());
    }
  };
}
