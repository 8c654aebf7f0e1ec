import type { ReactNode } from 'react';
import { AsyncButton } from '../../components/AsyncButton';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { SYNC_PROBLEM_MESSAGES } from '../../constants/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retryOpen, signOut } from '../../store/accountThunks';
import type { RootState } from '../../store/slices';
import { syncNow } from '../../store/userThunks';

function selectTrouble({ account, openError, sync }: RootState): string | null {
  const cause = account.kind === 'unreadable' ? account.message : openError;
  if (cause !== null) {
    return `Your data could not be read, and nothing was removed. (${cause})`;
  }
  return (
    sync.problem &&
    `The first time on a phone, Steady fetches your account. ${SYNC_PROBLEM_MESSAGES[sync.problem]}`
  );
}

export function OpeningScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(selectTrouble);
  const isOpen = useAppSelector(state => state.records !== null);
  const signedIn = useAppSelector(state => state.account.kind === 'signedIn');
  return (
    <Screen>
      {trouble === null ? (
        <StatusMessage icon="spinner" title="Opening Steady" />
      ) : (
        <StatusMessage
          icon="alert-circle"
          title="Could not open your account"
          message={trouble}
        >
          <AsyncButton
            label="Retry"
            onPress={() => dispatch(isOpen ? syncNow() : retryOpen())}
          />
          {signedIn && (
            <AsyncButton
              variant="secondary"
              label="Sign out"
              onPress={() => dispatch(signOut())}
            />
          )}
        </StatusMessage>
      )}
    </Screen>
  );
}
