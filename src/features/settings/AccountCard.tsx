import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Words } from '../../components/Words';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { deleteAccount, signOut } from '../../store/accountCommands';
import { selectEmail } from '../../store/selectors';
import { counted } from '../../utils/figures';

export function AccountCard(): ReactNode {
  const dispatch = useStoreDispatch();
  const email = useStoreValue(selectEmail);
  const unsent = useStoreValue(state => state.records?.unsentSessionCount ?? 0);
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const unsentWarning = unsent
    ? `${counted(unsent, 'session')} will not be synced until you sign in on this phone again. `
    : '';
  return (
    <Card title="Account">
      <Words>{email}</Words>
      <Button
        kind="plain"
        icon="log-out"
        label="Sign out"
        onPress={() => setAsking('signOut')}
      />
      <Button
        kind="danger"
        icon="trash-2"
        label="Delete account"
        onPress={() => setAsking('delete')}
      />
      {asking === 'signOut' && (
        <ConfirmSheet
          question="Sign out?"
          consequence={`${unsentWarning}Reminders will stop, and signing in needs a network.`}
          confirmLabel="Yes, sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          question="Delete your account?"
          consequence="Every session and note will be removed from the server and from this phone. This cannot be undone."
          confirmLabel="Delete everything"
          onConfirm={() => dispatch(deleteAccount())}
          onClose={() => setAsking(null)}
        />
      )}
    </Card>
  );
}
