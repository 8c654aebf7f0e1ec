import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { AppText } from '../../components/AppText';
import { AutosaveField } from '../../components/AutosaveField';
import { NICKNAME_MAX_LENGTH } from '../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAccount } from '../../store/accountThunks';
import { selectEmail, selectProfile } from '../../store/selectors';
import { savePreferences } from '../../store/userThunks';
import { DeletionNotice } from '../account/DeletionNotice';
import { SignOutSheet } from './SignOutSheet';

export function AccountCard(): ReactNode {
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectEmail);

  const nickname = useAppSelector(selectProfile)?.nickname;
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);

  return (
    <Card title="Account">
      <AppText>{email}</AppText>
      <AutosaveField
        label="Nickname"
        placeholder="Optional"
        autoCorrect={false}
        maxLength={NICKNAME_MAX_LENGTH}
        stored={nickname ?? ''}
        onStore={text =>
          dispatch(savePreferences({ nickname: text.trim() ? text : null }))
        }
      />
      <DeletionNotice />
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

      {asking === 'signOut' && <SignOutSheet onClose={() => setAsking(null)} />}
      {asking === 'delete' && (
        <ConfirmSheet
          question="Delete your account?"
          consequence="Every session and note will be removed from the server and from this phone. This cannot be undone."
          confirmLabel="Delete everything"
          busyTitle="Deleting your account"
          onConfirm={() => dispatch(deleteAccount())}
          onClose={() => setAsking(null)}
        />
      )}
    </Card>
  );
}
