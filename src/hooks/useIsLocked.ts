import { createContext, useContext } from 'react';

export const IsLockedContext = createContext(false);

/** True while the lock screen covers the app. The screens under it stay mounted. */
export function useIsLocked(): boolean {
  return useContext(IsLockedContext);
}
