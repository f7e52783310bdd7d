import { createContext, useContext } from 'react';

/** Holds the function that opens the crisis sheet. */
export const CrisisContext = createContext(null);

export function useOpenCrisisSheet() {
  return useContext(CrisisContext);
}
