import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { type Observable, observable } from '../../utils/observable';
import { serialQueue } from '../../utils/serialQueue';
import { parseStored } from './keyValue';
import type { RecordTable } from './recordTable';

/** A small object that one user keeps on this phone alone. */
export interface StoredValue<T> extends Observable<T> {
  update: (changes: Partial<T>) => Promise<void>;
}

/** A value that is missing or damaged starts again as `initial`. */
export async function openStoredValue<T>(
  table: RecordTable,
  key: string,
  schema: v.GenericSchema<unknown, T>,
  initial: T,
): Promise<StoredValue<T>> {
  const value = observable(
    parseStored(schema, await table.readText(key)) ?? initial,
  );
  const inTurn = serialQueue();
  return {
    get: value.get,
    subscribe: value.subscribe,
    update: changes =>
      inTurn(async () => {
        const next = { ...value.get(), ...changes };
        if (dequal(next, value.get())) return;
        await table.writeText(key, JSON.stringify(next));
        value.set(next);
      }),
  };
}
