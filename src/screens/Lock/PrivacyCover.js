import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { selectAppStateChangeCount, selectIsCovered } from '../../store/lock/lockSlice';
import { BrandPanel } from './BrandPanel';
import { Concealable } from './Concealable';

/** Covers `children` while the app is not active, and then dismisses the native cover. */
export function PrivacyCover({ children }) {
  const { privacyCover } = useServices();
  const isCovered = useSelector(selectIsCovered);
  const appStateChangeCount = useSelector(selectAppStateChangeCount);

  // An effect runs after the commit, so the Lock screen is already beneath the native cover.
  useEffect(() => {
    if (!isCovered) {
      privacyCover.hide();
    }
  }, [privacyCover, isCovered, appStateChangeCount]);

  return (
    <>
      <Concealable isConcealed={isCovered}>{children}</Concealable>
      {isCovered && <BrandPanel testID="privacy-cover" />}
    </>
  );
}
