import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useDispatch } from 'react-redux';

import { useShowDialog } from '../../context/DialogContext';
import { useShowToast } from '../../context/ToastContext';
import { discardNote } from '../../store/notes';
import { returnToToday } from './sessionNavigation';

/** Returns a function that asks, then discards `note` and returns to Today. */
export function useDiscardNote(note) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  return async function confirmDiscard() {
    const isConfirmed = await showDialog({
      icon: Trash,
      tone: 'warning',
      title: 'Discard this note?',
      message:
        note.state === 'recording'
          ? 'Everything recorded or typed in this session will be erased. This can’t be undone.'
          : 'The transcript, risk screen and any draft will be erased. This can’t be undone.',
      actions: [{ label: 'Discard note', value: true, variant: 'danger' }],
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      dispatch(discardNote({ noteId: note.id, appointment: note.appointment }));
      showToast('Note discarded');
      returnToToday(navigation);
    }
  };
}
