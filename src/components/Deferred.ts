import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Updates its children in a later, interruptible render, so that a typed character shows before its
 * results. Until then they keep their previous handlers, so a control that saves stays outside.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children);
}
