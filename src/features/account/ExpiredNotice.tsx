import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { signOut } from '../../store/accountThunks';

/** The token is gone. That may be a new password or a deleted account: Auth does not say which. */
export function ExpiredNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const expired = useAppSelector(
    ({ account }) => account.kind === 'signedIn' && account.expired,
  );
  const [removing, setRemoving] = useState(false);
  if (!expired) return null;
  return (
    <Notice
      tone="info"
      message="Please sign in again. Everything on this phone has been kept, and reminders have stopped."
    >
      <Button
        variant="link"
        label="Remove my data from this phone"
        onPress={() => setRemoving(true)}
      />
      {removing && (
        <ConfirmSheet
          question="Remove your data from this phone?"
          consequence="Anything that had not been synced will be lost. This cannot be undone."
          confirmLabel="Remove my data"
          onConfirm={() => dispatch(signOut({ removeData: true }))}
          onClose={() => setRemoving(false)}
        />
      )}
    </Notice>
  );
}
