import type { ReactNode } from 'react';
import { AsyncButton } from '../../components/AsyncButton';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppDispatch } from '../../hooks/useStore';
import { recheckDeletion, signOut } from '../../store/accountThunks';

export function DeletingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <StatusMessage
        icon="spinner"
        title="Deleting your account"
        message="The server has begun, and this cannot be undone. Steady keeps asking it to finish while you are online."
      >
        <AsyncButton
          variant="secondary"
          label="Check now"
          onPress={() => dispatch(recheckDeletion())}
        />
        <AsyncButton
          variant="link"
          label="Sign out"
          onPress={() => dispatch(signOut())}
        />
      </StatusMessage>
    </Screen>
  );
}
