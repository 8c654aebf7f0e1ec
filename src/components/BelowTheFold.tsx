import { type ReactNode, useDeferredValue } from 'react';

/** Builds and updates what is out of sight in the background, so that the screen answers sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
