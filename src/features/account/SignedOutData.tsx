import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { dayOf } from '../../domain/progress/calendar';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { removeData } from '../../store/accountThunks';
import type { SignedOutAccount } from '../../types/account';
import { pluralize } from '../../utils/format';

/** Anyone may see this, so it names an account by its last use, and not by its email. */
function AccountData({
  uid,
  lastUsedAt,
  phoneOnlyCount,
}: SignedOutAccount): ReactNode {
  const dispatch = useAppDispatch();
  const formatDay = useFormatDay();
  const [removing, setRemoving] = useState(false);
  const unsynced = phoneOnlyCount
    ? `${pluralize(phoneOnlyCount, 'session')} never synced.`
    : 'No session is waiting to sync.';
  return (
    <Card>
      <AppText color="softText">
        {`An account last used on ${formatDay(dayOf(lastUsedAt))} has data on this phone. ${unsynced}`}
      </AppText>
      <Button
        variant="link"
        label="Remove it from this phone"
        onPress={() => setRemoving(true)}
      />
      {removing && (
        <ConfirmSheet
          question="Remove this account’s data?"
          consequence={`${unsynced} Anything that is only on this phone will be lost. This cannot be undone.`}
          confirmLabel="Remove the data"
          onConfirm={() => dispatch(removeData(uid))}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}

export function SignedOutData(): ReactNode {
  return useAppSelector(state => state.signedOutAccounts).map(account => (
    <AccountData key={account.uid} {...account} />
  ));
}
