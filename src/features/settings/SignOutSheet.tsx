import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ToggleRow } from '../../components/ToggleRow';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/accountThunks';
import { useUnsentSummary } from './useUnsentSummary';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const unsent = useUnsentSummary();
  const [removeData, setRemoveData] = useState(false);
  const fate = removeData
    ? 'All of that will be lost.'
    : 'All of that waits until you sign in on this phone again.';
  return (
    <ConfirmSheet
      question="Sign out?"
      consequence={`${unsent ? `${unsent} ${fate} ` : ''}Reminders will stop, and signing in needs a network.`}
      confirmLabel={removeData ? 'Remove and sign out' : 'Yes, sign out'}
      onConfirm={() => dispatch(signOut({ removeData }))}
      onClose={onClose}
    >
      <ToggleRow
        label="Remove my data from this phone"
        on={removeData}
        onChange={setRemoveData}
      />
    </ConfirmSheet>
  );
}
