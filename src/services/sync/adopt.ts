import { dequal } from 'dequal/lite';
import { isTombstone } from '../../domain/records/collections';
import { havingSeen, reconcile } from '../../domain/records/reconcile';
import type { Change, RecordTable } from '../storage/recordTable';
import type { ServerCopy } from './documents';

/** Joins each of the server's copies with the local one as it is at that moment. */
export function adoptCopies(
  table: RecordTable,
  copies: ServerCopy[],
): Promise<void> {
  return table.change(async () => {
    const entries = await table.readMany(copies.map(copy => copy.path));
    return copies.flatMap(({ path, record: theirs, samples }): Change[] => {
      if (!theirs) return [];
      const ours = entries.get(path);
      const isDamaged = table.index.damaged.has(path);
      if (isTombstone(theirs)) {
        return ours || isDamaged ? [{ path, entry: null }] : [];
      }

      const record = ours ? reconcile(path, ours, theirs) : theirs;
      if (isTombstone(record) || (!isDamaged && dequal(record, ours?.record))) {
        return [];
      }
      const seen =
        ours && record.syncState !== 'synced' && havingSeen(path, ours, theirs);
      return [{ path, entry: { ...seen, record, onServer: true }, samples }];
    });
  });
}
