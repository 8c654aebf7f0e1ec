import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { acknowledgeDeletion } from '../../store/accountThunks';
import type { Deletion } from '../../types/account';

const MESSAGES: Partial<Record<Deletion, string>> = {
  unconfirmed:
    'Still working. The server has not said yet whether it is deleting your account. Nothing has been removed from this phone, and Steady will keep checking.',
  notBegun:
    'The server has no record of your request to delete your account, so nothing was removed from this phone.',
  unfinished:
    'The server began deleting your account, and your data is gone from this phone. Steady could not confirm the rest. If you can still sign in, that will finish it.',
  deleted: 'Your account and all of its data have been deleted.',
  deletedElsewhere:
    'This account was deleted, so its data has been removed from this phone too.',
};

export function DeletionNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const deletion = useAppSelector(state => state.deletion);
  return (
    <Notice tone="info" message={MESSAGES[deletion] ?? null}>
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
