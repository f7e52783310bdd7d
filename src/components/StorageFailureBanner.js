import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDispatch, useSelector } from 'react-redux';

import { useShowDialog } from '../context/DialogContext';
import { deleteDamagedRows, selectStorageFailure, syncNow } from '../store/notes';
import { Banner } from './Banner';

const MESSAGES = {
  write: 'This phone can’t save right now. Keep Stillnote open and free up some storage.',
  read: 'The notes saved on this phone couldn’t be opened. Nothing has been deleted.',
  damaged: 'Something saved on this phone is damaged and can’t be opened.',
};

/** Renders nothing while storage works. */
export function StorageFailureBanner() {
  const dispatch = useDispatch();
  const showDialog = useShowDialog();
  const failure = useSelector(selectStorageFailure);

  if (!failure) {
    return null;
  }

  async function confirmRemoval() {
    const isConfirmed = await showDialog({
      title: 'Remove the damaged data?',
      message:
        'Anything in it that hadn’t been sent can’t be recovered. Your other notes, and everything already sent to your practice, are safe.',
      icon: TriangleAlert,
      tone: 'danger',
      actions: [{ label: 'Remove', value: true, variant: 'danger' }],
    });
    if (isConfirmed) {
      dispatch(deleteDamagedRows());
    }
  }

  const isDamaged = failure === 'damaged';
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={MESSAGES[failure]}
      actionLabel={isDamaged ? 'Remove' : 'Retry'}
      onAction={isDamaged ? confirmRemoval : () => dispatch(syncNow())}
    />
  );
}
