import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SYNC_PROBLEM_MESSAGES } from '../../constants/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { syncNow } from '../../store/userThunks';
import { formatMoment } from '../../utils/dateFormat';
import { pluralize } from '../../utils/format';
import { useUnsentSummary } from './useUnsentSummary';

export function SyncCard(): ReactNode {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { activity, problem, lastSyncedAt, skippedCount } = useAppSelector(
    state => state.sync,
  );
  const unsent = useUnsentSummary();
  const unreadable =
    useAppSelector(state => state.records?.unreadableCount ?? 0) + skippedCount;
  return (
    <Card title="Sync">
      <Row
        label="Last synced"
        value={
          lastSyncedAt === null ? 'Not yet' : formatMoment(lastSyncedAt, today)
        }
      />
      <AppText color="softText">
        {unsent ?? 'Nothing is waiting to be sent.'}
      </AppText>
      {problem && (
        <Notice
          tone={activity === 'failed' ? 'bad' : 'info'}
          icon="cloud-off"
          message={
            activity === 'failed'
              ? `Sync failed. ${SYNC_PROBLEM_MESSAGES[problem]} Everything is safe on this phone.`
              : `${SYNC_PROBLEM_MESSAGES[problem]} Steady will try again by itself.`
          }
        />
      )}
      {unreadable > 0 && (
        <Notice
          tone="accent"
          message={`${pluralize(unreadable, 'record')} could not be read. Nothing was removed, and updating Steady may help.`}
        />
      )}
      <Button
        variant="secondary"
        icon="refresh-cw"
        label="Sync now"
        busy={activity === 'syncing'}
        onPress={() => dispatch(syncNow())}
      />
    </Card>
  );
}
