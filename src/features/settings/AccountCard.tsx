import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { AppText } from '../../components/AppText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAccount, signOut } from '../../store/accountThunks';
import { selectEmail } from '../../store/selectors';
import { pluralize } from '../../utils/format';

export function AccountCard(): ReactNode {
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectEmail);
  const unsent = useAppSelector(
    state => state.records?.unsentSessionCount ?? 0,
  );
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const unsentWarning = unsent
    ? `${pluralize(unsent, 'session')} will not be synced until you sign in on this phone again. `
    : '';
  return (
    <Card title="Account">
      <AppText>{email}</AppText>
      <Button
        variant="secondary"
        icon="log-out"
        label="Sign out"
        onPress={() => setAsking('signOut')}
      />
      <Button
        variant="danger"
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
