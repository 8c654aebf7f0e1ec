import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { acknowledgeDeletion } from '../../store/accountThunks';
import type { Deletion } from '../../types/account';

const MESSAGES: Record<Deletion, string | null> = {
  none: null,
  unconfirmed:
    'The server has not confirmed that your account is deleted, so nothing has been removed from this phone. Steady keeps checking, and you can try again in Settings.',
  notReceived:
    'Your request to delete your account never reached the server. Nothing was removed, there or on this phone.',
  begun:
    'The server has begun deleting your account, and has not confirmed the end. If you can still sign in, that will finish it.',
  deleted:
    'Your account and its data have been deleted, on the server and on this phone.',
};

export function DeletionNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const deletion = useAppSelector(state => state.deletion);
  return (
    <Notice tone="info" message={MESSAGES[deletion]}>
      {deletion !== 'unconfirmed' && (
        <Button
          variant="link"
          label="OK"
          onPress={() => dispatch(acknowledgeDeletion())}
        />
      )}
    </Notice>
  );
}
