import type { ReactNode } from 'react';
import { StatusMessage } from '../../components/StatusMessage';
import { Screen } from '../../components/Screen';
import { AsyncButton } from '../../components/AsyncButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retryOpen, signOut } from '../../store/accountThunks';
import { selectIsUnreachable } from '../../store/selectors';
import { syncNow } from '../../store/userThunks';

export function OpeningScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const openError = useAppSelector(state => state.openError);
  const unreachable = useAppSelector(selectIsUnreachable);
  return (
    <Screen>
      {openError === null && !unreachable ? (
        <StatusMessage icon="spinner" title="Opening Steady" />
      ) : (
        <StatusMessage
          icon="alert-circle"
          title="Could not open your account"
          message={
            unreachable
              ? 'The first time on a phone, Steady needs a network. Check your connection.'
              : `Check that the phone has free space. (${openError})`
          }
        >
          <AsyncButton
            label="Retry"
            onPress={() => dispatch(unreachable ? syncNow() : retryOpen())}
          />
          <AsyncButton
            variant="secondary"
            label="Sign out"
            onPress={() => dispatch(signOut())}
          />
        </StatusMessage>
      )}
    </Screen>
  );
}
