import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { phoneOnlyLabel, SYNC_PROBLEM_MESSAGES } from '../../constants/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasStrandedSessions } from '../../store/selectors';
import { syncNow } from '../../store/userThunks';

export function StrandedNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const stranded = useAppSelector(selectHasStrandedSessions);
  const count = useAppSelector(
    state => state.records?.phoneOnlyDays.length ?? 0,
  );
  const { activity, problem } = useAppSelector(state => state.sync);
  if (!stranded) return null;
  return (
    <Notice
      tone="accent"
      icon="smartphone"
      message={`${phoneOnlyLabel(count)}. ${problem ? SYNC_PROBLEM_MESSAGES[problem] : ''}`}
    >
      <Button
        variant="link"
        label="Sync now"
        busy={activity === 'syncing'}
        onPress={() => dispatch(syncNow())}
      />
    </Notice>
  );
}
