import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import {
  selectIsRestoring,
  selectIsUnreachable,
  selectSessions,
} from '../../store/selectors';
import { syncNow } from '../../store/userCommands';

export function RestoreNotice(): ReactNode {
  const dispatch = useStoreDispatch();
  const restoring = useStoreValue(selectIsRestoring);
  const unreachable = useStoreValue(selectIsUnreachable);
  const count = useStoreValue(state => selectSessions(state).length);
  if (!restoring) return null;
  return (
    <Notice
      tone="info"
      icon="download-cloud"
      message={`Restoring your sessions: ${count} so far.${unreachable ? ' Waiting for a connection.' : ''}`}
    >
      {unreachable && (
        <Button kind="link" label="Retry" onPress={() => dispatch(syncNow())} />
      )}
    </Notice>
  );
}
