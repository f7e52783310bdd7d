import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useSpeechModel } from '../../hooks/useSpeechModel';
import { getClientFileKey, selectClientFile } from '../../store/cache/cacheSlice';
import { refreshClientFile } from '../../store/cache/cacheThunks';
import { selectRequest } from '../../store/cache/requestsSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { runSystemPrompt } from '../../store/lock/lockThunks';
import { getRecordingBlocker } from './recordingBlocker';

/** Checks the consent, speech model and permission that a recording needs. */
export function useRecordingReadiness({ clientId, recordingStartedAt }) {
  const dispatch = useDispatch();
  const { appState, permissions } = useServices();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const consents = useSelector(state => selectClientFile(state, clientId)?.consents ?? null);
  const request = useSelector(state => selectRequest(state, getClientFileKey(clientId)));
  const speechModel = useSpeechModel();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isOnline) {
      dispatch(refreshClientFile(clientId));
    }
  }, [dispatch, clientId, isOnline]);

  useEffect(() => {
    permissions.checkSpeechPermission().then(setPermission);
    // The counsellor may return from granting it in the phone's Settings.
    return appState.subscribe(nextAppState => {
      if (nextAppState === 'active') {
        permissions.checkSpeechPermission().then(status => {
          // Android reports a refusal as undetermined, so only a grant counts.
          if (status === 'granted') {
            setPermission(status);
          }
        });
      }
    });
  }, [appState, permissions]);

  /** Resolves true when the microphone may be used, asking if necessary. */
  async function ensurePermission() {
    let status = await permissions.checkSpeechPermission();
    if (status !== 'granted') {
      status = await dispatch(runSystemPrompt(() => permissions.requestSpeechPermission()));
    }
    setPermission(status === 'granted' ? 'granted' : 'denied');
    return status === 'granted';
  }

  return {
    blocker: getRecordingBlocker({
      consents,
      hasConsentRequestFailed: !isOnline || request.errorCode !== null,
      // A consent that expires mid-session covers the recording that it started.
      consentTime: recordingStartedAt ?? now,
      availability: speechModel.availability,
      permission,
    }),
    consents,
    now,
    speechModel,
    ensurePermission,
    refreshConsents: () => dispatch(refreshClientFile(clientId)),
  };
}
