import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useOpenCrisisSheet } from '../../context/CrisisContext';
import { useShowDialog } from '../../context/DialogContext';
import { useShowToast } from '../../context/ToastContext';
import { useSubmission } from '../../hooks/useSubmission';
import { selectIsOnline } from '../../store/connectivitySlice';
import { approveNote } from '../../store/notes';
import { getFirstName } from '../../utils/names';
import { isRiskScreenComplete } from '../../utils/risk';
import { returnToToday } from '../Session/sessionNavigation';
import { getSignedWriteMessage } from '../Session/signedWriteMessages';

export function useApproval(note) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openCrisisSheet = useOpenCrisisSheet();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const isOnline = useSelector(selectIsOnline);
  const { submit, isSubmitting, error, clearError } = useSubmission();

  const handleConnectivityChange = useEffectEvent(clearError);
  useEffect(() => {
    handleConnectivityChange();
  }, [isOnline]);

  /** Resolves true when the counsellor chooses to approve rather than to call. */
  async function offerCrisisLines() {
    const firstName = getFirstName(note.appointment.client.fullName);
    const choice = await showDialog({
      icon: Phone,
      tone: 'danger',
      title: 'You rated the risk as high',
      message: `Does ${firstName} need crisis support before you approve this summary?`,
      actions: [
        { label: 'Show crisis lines', value: 'crisis', variant: 'danger' },
        { label: 'Approve summary', value: 'approve' },
      ],
    });
    if (choice === 'crisis') {
      openCrisisSheet();
    }
    return choice === 'approve';
  }

  async function approveSummary() {
    if (!isRiskScreenComplete(note.riskScreen)) {
      navigation.navigate('Risk', { noteId: note.id });
      return;
    }
    if (note.riskScreen.rating === 'high' && !(await offerCrisisLines())) {
      return;
    }
    Keyboard.dismiss();
    await submit(async () => {
      if (await dispatch(approveNote(note.id))) {
        showToast('Summary approved');
        returnToToday(navigation);
      }
    });
  }

  return {
    approveSummary,
    isApproving: isSubmitting,
    errorMessage: error && getSignedWriteMessage(error),
    clearError,
  };
}
