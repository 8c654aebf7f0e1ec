import type { KeyValueStorage } from '../../types/system';
import { serialQueue } from '../../utils/serialQueue';

/** One user's storage, with its writes taken in turn. */
export interface UserDatabase {
  storage: KeyValueStorage;
  /** `task` sees every earlier write. Once the database is closed, it does not run. */
  write: (task: () => Promise<void>) => Promise<void>;
  /** After the writes already asked for, takes no more: it may be opened again elsewhere. */
  close: () => void;
  /** Removes everything, and lets nothing that is still in flight write again. */
  erase: () => Promise<void>;
}

export function userDatabase(storage: KeyValueStorage): UserDatabase {
  const inTurn = serialQueue();
  let closed = false;
  return {
    storage,
    write: task => inTurn(async () => (closed ? undefined : task())),
    close: () => inTurn(async () => (closed = true)),
    erase: () =>
      inTurn(async () => {
        await storage.clear();
        closed = true;
      }),
  };
}
