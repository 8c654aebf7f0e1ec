import type { Collection } from '../../types/records';
import type { Clock } from '../../types/system';
import { adoptWinners, type Pass } from './pass';
import type { Page } from './remote';
import type { Cursor, SyncJournal } from './syncJournal';

/** A write can become visible after one with a later `syncedAt`. */
const OVERLAP_MS = 5 * 60_000;

export async function pullChanges(
  { table, ask }: Pass,
  name: Collection,
  journal: SyncJournal,
  clock: Clock,
): Promise<void> {
  const startedAt = clock.now();
  const stored = journal.get().cursors[name] ?? {
    micros: 0,
    movedAt: startedAt,
    settled: false,
  };
  // If her clock has been set back since, the overlap is counted from now.
  let cursor: Cursor = {
    ...stored,
    movedAt: Math.min(stored.movedAt, startedAt),
  };
  const fromMicros = cursor.settled
    ? cursor.micros + 1
    : Math.max(0, cursor.micros - OVERLAP_MS * 1000);

  let after: Page['next'] = null;
  do {
    const { copies, next }: Page = await ask(remote =>
      remote.page(name, fromMicros, after),
    );
    await adoptWinners(table, copies);

    const micros = copies[copies.length - 1]?.syncedMicros ?? 0;
    if (micros > cursor.micros) {
      cursor = { micros, movedAt: clock.now(), settled: false };
    }
    if (!next && startedAt - cursor.movedAt >= OVERLAP_MS) {
      cursor = { ...cursor, settled: true };
    }

    const skipped = new Set(journal.get().skipped);
    for (const { path, record } of copies) {
      if (record) skipped.delete(path);
      else skipped.add(path);
    }
    await journal.update({
      cursors: { ...journal.get().cursors, [name]: cursor },
      skipped: [...skipped],
    });
    after = next;
  } while (after);
}
