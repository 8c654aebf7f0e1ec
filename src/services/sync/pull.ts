import type { Collection } from '../../types/records';
import { codeOf } from '../../utils/errors';
import { adoptCopies } from './adopt';
import type { SyncContext } from './syncContext';
import type { Page } from './remote';

/** A write can become visible after one with a later `syncedAt`, but not this long after. */
const OVERLAP_MS = 5 * 60_000;

const FIRST_PAGE_SIZE = 2;
const MAX_PAGE_SIZE = 100;
const MAX_PAGE_GROWTH = 8;
/** Pages are sized to take a third of a request's deadline. */
const PAGE_MS = 5000;

export async function pullChanges(
  { clock, table, journal, callServer }: SyncContext,
  name: Collection,
  serverAt: number,
): Promise<void> {
  const fromMicros = journal.get().cursors[name] ?? 0;
  const settledMicros = (serverAt - OVERLAP_MS) * 1000;
  let seenMicros = 0;
  let after: Page['next'] = null;
  let size = FIRST_PAGE_SIZE;

  async function nextPage(): Promise<Page> {
    const startUptime = clock.uptime();
    try {
      const page = await callServer(remote =>
        remote.page(name, fromMicros, after, size),
      );
      const growth = Math.min(
        MAX_PAGE_GROWTH,
        PAGE_MS / (clock.uptime() - startUptime),
      );
      size = Math.max(1, Math.min(MAX_PAGE_SIZE, Math.floor(size * growth)));
      return page;
    } catch (error) {
      if (codeOf(error) !== 'timeout' || size === 1) throw error;
      size = 1;
      return nextPage();
    }
  }

  do {
    const { copies, next } = await nextPage();
    await adoptCopies(table, copies);

    seenMicros = copies[copies.length - 1]?.syncedMicros ?? seenMicros;
    // Until the last page, more documents may share that time.
    const cursor = Math.max(
      fromMicros,
      Math.min(settledMicros, next ? seenMicros : seenMicros + 1),
    );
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
