import type { ReactNode } from 'react';
import { Explainer } from '../../components/Explainer';
import { Page } from '../../components/Page';
import { TaskButton } from '../../components/TaskButton';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { retryOpen, signOut } from '../../store/accountCommands';
import { selectIsUnreachable } from '../../store/selectors';
import { syncNow } from '../../store/userCommands';

export function OpeningScreen(): ReactNode {
  const dispatch = useStoreDispatch();
  const openError = useStoreValue(state => state.openError);
  const unreachable = useStoreValue(selectIsUnreachable);
  return (
    <Page>
      {openError === null && !unreachable ? (
        <Explainer icon="spinner" title="Opening Steady" />
      ) : (
        <Explainer
          icon="alert-circle"
          title="Could not open your account"
          message={
            unreachable
              ? 'The first time on a phone, Steady needs a network. Check your connection.'
              : `Check that the phone has free space. (${openError})`
          }
        >
          <TaskButton
            label="Retry"
            task={() => dispatch(unreachable ? syncNow() : retryOpen())}
          />
          <TaskButton
            kind="plain"
            label="Sign out"
            task={() => dispatch(signOut())}
          />
        </Explainer>
      )}
    </Page>
  );
}
