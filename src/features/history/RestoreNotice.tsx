import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SYNC_PROBLEM_MESSAGES } from '../../constants/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsRestoring, selectSessions } from '../../store/selectors';
import { syncNow } from '../../store/userThunks';

export function RestoreNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const restoring = useAppSelector(selectIsRestoring);
  const problem = useAppSelector(state => state.sync.problem);
  const count = useAppSelector(state => selectSessions(state).length);
  if (!restoring) return null;
  return (
    <Notice
      tone="info"
      icon="download-cloud"
      message={`Restoring your sessions: ${count} so far.${problem ? ` ${SYNC_PROBLEM_MESSAGES[problem]}` : ''}`}
    >
      {problem && (
        <Button
          variant="link"
          label="Retry"
          onPress={() => dispatch(syncNow())}
        />
      )}
    </Notice>
  );
}
