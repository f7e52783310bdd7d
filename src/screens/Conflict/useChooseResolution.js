import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';

import { useShowDialog } from '../../context/DialogContext';
import { useShowToast } from '../../context/ToastContext';
import { selectTodayWithLocalNotes } from '../../store/notes';
import { returnToToday } from '../Session/sessionNavigation';
import { getNoteRoute } from '../Today/schedule';

/** Returns a function that confirms a choice from `describeConflict`, applies it and moves on. */
export function useChooseResolution() {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  function confirmChoice({ label, ...content }) {
    const actions = [{ label, value: true, variant: 'danger' }];
    return showDialog({ ...content, tone: 'warning', actions });
  }

  return async function chooseResolution({ confirmation, action, toast, route }) {
    if (confirmation && !(await confirmChoice(confirmation))) {
      return;
    }
    const keptNoteId = await dispatch(action);
    const { notes } = selectTodayWithLocalNotes(store.getState(), null);
    const keptNote = notes.find(note => note.id === keptNoteId);
    const nextRoute = keptNote ? getNoteRoute(keptNote) : route;
    if (!navigation.isFocused()) {
      return;
    }
    if (toast) {
      showToast(toast);
    }
    // The screens below may belong to a note that the choice replaced.
    returnToToday(navigation);
    if (nextRoute) {
      navigation.navigate(...nextRoute);
    }
  };
}
