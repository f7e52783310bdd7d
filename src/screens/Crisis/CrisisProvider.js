import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { CrisisContext } from '../../context/CrisisContext';
import {
  crisisSheetClosed,
  crisisSheetOpened,
  selectIsCrisisSheetOpen,
} from '../../store/crisisSlice';
import { selectIsCovered } from '../../store/lock/lockSlice';
import { CrisisSheet } from './CrisisSheet';

export function CrisisProvider({ children }) {
  const dispatch = useDispatch();
  const isOpen = useSelector(selectIsCrisisSheetOpen);
  const isCovered = useSelector(selectIsCovered);

  const openCrisisSheet = useCallback(() => {
    Keyboard.dismiss();
    dispatch(crisisSheetOpened());
  }, [dispatch]);

  return (
    <CrisisContext value={openCrisisSheet}>
      {children}
      {/* Unmounted rather than closed, since closing animates above the cover. */}
      {isOpen && !isCovered && <CrisisSheet onClose={() => dispatch(crisisSheetClosed())} />}
    </CrisisContext>
  );
}
