import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { type Observable, observable } from '../../utils/observable';
import { parseStored, readText } from './keyValue';
import type { UserDatabase } from './userDatabase';

/** A small object that one user keeps on this phone alone. */
export interface StoredValue<T> extends Observable<T> {
  update: (changes: Partial<T>) => Promise<void>;
}

/** A value that is missing or damaged starts again from the schema's defaults. */
export async function openStoredValue<T>(
  { storage, write }: UserDatabase,
  key: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<StoredValue<T>> {
  const value = observable(
    parseStored(schema, await readText(storage, key)) ?? v.parse(schema, {}),
  );
  return {
    get: value.get,
    subscribe: value.subscribe,
    update: changes =>
      write(async () => {
        const next = { ...value.get(), ...changes };
        if (dequal(next, value.get())) return;
        await storage.setMany({ [key]: JSON.stringify(next) });
        value.set(next);
      }),
  };
}
