import { createContext, useContext } from 'react';

/** Holds the function that opens the crisis sheet, or null under a dialog, which has its own button. */
export const CrisisContext = createContext(null);

export function useOpenCrisisSheet() {
  return useContext(CrisisContext);
}
