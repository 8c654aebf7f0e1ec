import {
  beatsServerCopy,
  isDeleted,
  isDevice,
} from '../../domain/records/conflict';
import type { Change, RecordTable } from '../storage/recordTable';
import type { ServerCopy } from './documents';
import type { Remote } from './remote';

/** What the two halves of a sync pass work with. */
export interface Pass {
  table: RecordTable;
  /** Rejects at the request's deadline, and once the loop has been stopped. */
  ask: <T>(request: (remote: Remote) => Promise<T>) => Promise<T>;
}

/** Takes each copy that wins against the local one as it is at that moment. */
export function adoptWinners(
  table: RecordTable,
  copies: ServerCopy[],
): Promise<void> {
  return table.change(() =>
    copies.flatMap(({ path, record: theirs, samples }): Change[] => {
      if (!theirs || table.isUnreadable(path)) return [];
      const ours = table.get(path)?.record;
      if (ours && beatsServerCopy(ours, theirs)) return [];
      if (isDeleted(theirs)) return ours ? [{ path, entry: null }] : [];
      if (ours?.syncState === 'synced' && ours.updatedAt === theirs.updatedAt) {
        return [];
      }
      // iOS gives each phone its own id for the same trainer.
      const record = isDevice(ours) ? { ...theirs, bleId: ours.bleId } : theirs;
      return [{ path, entry: { record, onServer: true }, samples }];
    }),
  );
}
