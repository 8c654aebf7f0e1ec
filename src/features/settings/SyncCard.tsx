import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { dayOf } from '../../domain/progress/calendar';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { syncNow } from '../../store/userThunks';
import { formatTime } from '../../utils/dateFormat';
import { pluralize } from '../../utils/format';

export function SyncCard(): ReactNode {
  const dispatch = useAppDispatch();
  const formatDay = useFormatDay();
  const { activity, lastSyncedAt, skippedCount } = useAppSelector(
    state => state.sync,
  );
  const {
    waitingCount = 0,
    failedCount = 0,
    unreadableCount = 0,
  } = useAppSelector(state => state.records) ?? {};
  const unreadable = unreadableCount + skippedCount;
  return (
    <Card title="Sync">
      <Row
        label="Last synced"
        value={
          lastSyncedAt === null
            ? 'Not yet'
            : `${formatDay(dayOf(lastSyncedAt))}, ${formatTime(lastSyncedAt)}`
        }
      />
      <Row
        label="Waiting"
        value={waitingCount ? pluralize(waitingCount, 'change') : 'Nothing'}
      />
      {failedCount > 0 && (
        <Row label="Failed" value={pluralize(failedCount, 'change')} />
      )}
      {activity === 'failed' || failedCount > 0 ? (
        <Notice
          icon="cloud-off"
          message="Sync failed. Everything is safe on this phone. Check your connection, then tap Sync now."
        />
      ) : (
        activity === 'retrying' && (
          <Notice
            tone="info"
            icon="cloud-off"
            message="The server could not be reached. Steady will try again by itself."
          />
        )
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
