import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectIsRestoring,
  selectIsUnreachable,
  selectSessions,
} from '../../store/selectors';
import { syncNow } from '../../store/userThunks';

export function RestoreNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const restoring = useAppSelector(selectIsRestoring);
  const unreachable = useAppSelector(selectIsUnreachable);
  const count = useAppSelector(state => selectSessions(state).length);
  if (!restoring) return null;
  return (
    <Notice
      tone="info"
      icon="download-cloud"
      message={`Restoring your sessions: ${count} so far.${unreachable ? ' Waiting for a connection.' : ''}`}
    >
      {unreachable && (
        <Button
          variant="link"
          label="Retry"
          onPress={() => dispatch(syncNow())}
        />
      )}
    </Notice>
  );
}
