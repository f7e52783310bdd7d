import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';

import { useShowDialog } from '../../context/DialogContext';
import { useShowToast } from '../../context/ToastContext';
import { selectNote } from '../../store/notes';
import { isRiskScreenComplete } from '../../utils/risk';
import { returnToToday } from '../Session/sessionNavigation';

function getNextRoute({ id, state, appointment, riskScreen }) {
  if (state === 'recording') {
    return ['Capture', { appointment, noteId: id }];
  }
  return [isRiskScreenComplete(riskScreen) ? 'Review' : 'Risk', { noteId: id }];
}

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
    const keptNote = selectNote(store.getState(), await dispatch(action));
    const nextRoute = keptNote ? getNextRoute(keptNote) : route;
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
