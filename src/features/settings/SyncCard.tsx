import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { dayOf } from '../../domain/progress/calendar';
import { useDayInWords } from '../../hooks/useDayInWords';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { syncNow } from '../../store/userCommands';
import { timeInWords } from '../../utils/dateWords';
import { counted } from '../../utils/figures';

export function SyncCard(): ReactNode {
  const dispatch = useStoreDispatch();
  const inWords = useDayInWords();
  const { activity, lastSyncedAt, skippedCount } = useStoreValue(
    state => state.sync,
  );
  const {
    waitingCount = 0,
    failedCount = 0,
    unreadableCount = 0,
  } = useStoreValue(state => state.records) ?? {};
  const unreadable = unreadableCount + skippedCount;
  return (
    <Card title="Sync">
      <Row
        label="Last synced"
        value={
          lastSyncedAt === null
            ? 'Not yet'
            : `${inWords(dayOf(lastSyncedAt))}, ${timeInWords(lastSyncedAt)}`
        }
      />
      <Row
        label="Waiting"
        value={waitingCount ? counted(waitingCount, 'change') : 'Nothing'}
      />
      {failedCount > 0 && (
        <Row label="Failed" value={counted(failedCount, 'change')} />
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
          message={`${counted(unreadable, 'record')} could not be read. Nothing was removed, and updating Steady may help.`}
        />
      )}
      <Button
        kind="plain"
        icon="refresh-cw"
        label="Sync now"
        busy={activity === 'syncing'}
        onPress={() => dispatch(syncNow())}
      />
    </Card>
  );
}
