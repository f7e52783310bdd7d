import { useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow';
import { selectClientFile } from '../../store/cache/cacheSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { draftNote, selectIsDrafting, selectLines, startManualSummary } from '../../store/notes';
import { hasValidConsent } from '../../utils/consents';
import { isRiskScreenComplete } from '../../utils/risk';
import { hasEnoughWordsToDraft } from '../../utils/transcript';

const MANUAL_REASONS = ['ai_consent_required', 'transcript_too_short'];

/** Without a cached client file, `consents` is undefined and the server decides. */
function getManualReason({ consents, lines, errorCode, now }) {
  if (consents && !hasValidConsent(consents, 'aiProcessing', now)) {
    return 'ai_consent_required';
  }
  if (!hasEnoughWordsToDraft(lines)) {
    return 'transcript_too_short';
  }
  return MANUAL_REASONS.includes(errorCode) ? errorCode : null;
}

/**
 * Gives a note that has no sections its first ones: a model draft once there is a connection, or
 * empty sections when `manualReason` rules a draft out.
 */
export function useDraft(note) {
  const dispatch = useDispatch();
  const isRiskScreenOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Risk'),
  );
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const isDrafting = useSelector(state => selectIsDrafting(state, note.id));
  const lines = useSelector(state => selectLines(state, note.id));
  const consents = useSelector(
    state => selectClientFile(state, note.appointment.client.id)?.consents,
  );
  const [errorCode, setErrorCode] = useState(null);
  const manualReason = getManualReason({ consents, lines, errorCode, now });
  const needsSections =
    note.sections === null && isRiskScreenComplete(note.riskScreen) && !isRiskScreenOpen;

  async function requestDraft({ isRegeneration }) {
    setErrorCode(null);
    try {
      await dispatch(draftNote({ noteId: note.id, isRegeneration }));
    } catch (error) {
      setErrorCode(error.code ?? 'draft_failed');
    }
  }

  function startManualEditing() {
    setErrorCode(code => (MANUAL_REASONS.includes(code) ? code : null));
    dispatch(startManualSummary(note.id));
  }

  const createSections = useEffectEvent(() => {
    if (manualReason) {
      startManualEditing();
    } else if (isOnline) {
      requestDraft({ isRegeneration: false });
    }
  });
  useEffect(() => {
    if (needsSections) {
      createSections();
    }
  }, [needsSections, manualReason, isOnline]);

  return {
    lines,
    isOnline,
    isDrafting,
    manualReason,
    errorCode: manualReason ? null : errorCode,
    requestDraft,
    startManualEditing,
  };
}
