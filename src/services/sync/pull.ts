import { isRecordPath } from '../../domain/records/collections';
import type { Collection } from '../../types/collections';
import { codeOf } from '../../utils/errors';
import { adoptCopies } from './adopt';
import type { ServerCopy } from './documents';
import type { Page } from './remote';
import type { SyncContext } from './syncContext';

/** A write can become visible after one with a later `syncedAt`, but not this long after. */
const OVERLAP_MS = 5 * 60_000;

const FIRST_PAGE_SIZE = 2;
const MAX_PAGE_SIZE = 100;
const MAX_PAGE_GROWTH = 8;
/** Pages are sized to take a third of a request's deadline. */
const PAGE_MS = 5000;

/** Stores the copies, and remembers those that this release cannot read. */
async function receive(
  { table, journal }: SyncContext,
  copies: ServerCopy[],
): Promise<void> {
  await adoptCopies(table, copies);
  const skipped = new Set(journal.get().skipped);
  for (const { path, record } of copies) {
    if (record) skipped.delete(path);
    else skipped.add(path);
  }
  await journal.update({ skipped: [...skipped] });
}

/** Asks for what is damaged or was skipped. The server's copy may be no better, so once in a launch. */
export async function pullAgain(context: SyncContext): Promise<void> {
  const { table, journal, callServer, pulledAgain } = context;
  const paths = [...table.index.damaged, ...journal.get().skipped];
  for (const path of paths.filter(isRecordPath)) {
    if (pulledAgain.has(path)) continue;
    const copy = await callServer(remote => remote.get(path));
    if (copy) await receive(context, [copy]);
    pulledAgain.add(path);
  }
}

export async function pullChanges(
  context: SyncContext,
  name: Collection,
  serverAt: number,
): Promise<void> {
  const { clock, journal, callServer } = context;
  const fromAt = journal.get().pulledUpTo[name] ?? 0;
  const settledAt = serverAt - OVERLAP_MS;
  let size = FIRST_PAGE_SIZE;

  async function fetchPage(after: Page['next']): Promise<Page> {
    const startUptime = clock.uptime();
    try {
      const page = await callServer(remote =>
        remote.page(name, fromAt, after, size),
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
      return fetchPage(after);
    }
  }

  async function store({ copies, lastAt, next }: Page): Promise<void> {
    await receive(context, copies);
    // Until the last page, more documents may share that time.
    const reachedAt = next ? lastAt : lastAt + 1;
    const cursor = Math.max(fromAt, Math.min(settledAt, reachedAt));
    await journal.update({
      pulledUpTo: { ...journal.get().pulledUpTo, [name]: cursor },
    });
  }

  let page: Page | null = await fetchPage(null);
  while (page) {
    [page] = await Promise.all([
      page.next && fetchPage(page.next),
      store(page),
    ]);
  }
}
