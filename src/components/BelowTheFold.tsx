import { type ReactNode, useDeferredValue } from 'react';

/** Builds what is out of sight in the background, so that the screen opens sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
