import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Also defers the mount, for the last part of a screen, whose late arrival moves nothing. */
  isInitiallyHidden?: boolean;
  children: ReactNode;
}

/**
 * Updates its children in a later, interruptible render, so that a typed character shows before its
 * results. Until then they keep their previous handlers, so a control that saves stays outside.
 */
export function Deferred({ isInitiallyHidden, children }: DeferredProps): ReactNode {
  return useDeferredValue(children, isInitiallyHidden ? null : undefined);
}
