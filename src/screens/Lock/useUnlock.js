import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCanPrompt, selectIsAutoPromptDue } from '../../store/lock/lockSlice';
import { unlockWithBiometrics } from '../../store/lock/lockThunks';

/** Raises the biometric prompt once by itself, and again on request. */
export function useUnlock() {
  const dispatch = useDispatch();
  const canPrompt = useSelector(selectCanPrompt);
  const isAutoPromptDue = useSelector(selectIsAutoPromptDue);
  const [isSensorUnavailable, setIsSensorUnavailable] = useState(false);

  const unlockApp = useCallback(async () => {
    const status = await dispatch(unlockWithBiometrics());
    setIsSensorUnavailable(status === 'unavailable');
  }, [dispatch]);

  useEffect(() => {
    if (canPrompt && isAutoPromptDue) {
      unlockApp();
    }
  }, [canPrompt, isAutoPromptDue, unlockApp]);

  return { unlockApp, isSensorUnavailable };
}
