import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useStore';

/** The token is gone. That may be a new password or a deleted account: Auth does not say which. */
export function ExpiredNotice(): ReactNode {
  const expired = useAppSelector(
    ({ account }) => account.kind === 'signedIn' && account.expired,
  );
  if (!expired) return null;
  return (
    <Notice
      tone="info"
      message="Please sign in again. Everything on this phone has been kept, and reminders have stopped."
    />
  );
}
