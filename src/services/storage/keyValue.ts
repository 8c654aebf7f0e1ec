import chunk from 'lodash/chunk';
import * as v from 'valibot';
import type { FailurePlace, KeyValueStorage } from '../../types/system';
import { CodedError, errorMessage } from '../../utils/errors';
import type { Host } from '../host';

// SQLite before Android 12 takes at most 999 parameters in a statement.
const KEYS_PER_READ = 900;
const jsonSchema = v.pipe(v.string(), v.parseJson());

export async function readText(
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> {
  return (await storage.getMany([key]))[key];
}

export async function readTexts<Key extends string>(
  storage: KeyValueStorage,
  keys: Key[],
): Promise<[Key, string | null][]> {
  const found: [Key, string | null][] = [];
  for (const batch of chunk(keys, KEYS_PER_READ)) {
    const texts = await storage.getMany(batch);
    for (const key of batch) found.push([key, texts[key]]);
  }
  return found;
}

/** Null if the text is missing or damaged. */
export function parseStored<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null,
): v.InferOutput<Schema> | null {
  const json = v.safeParse(jsonSchema, text);
  const result = json.success ? v.safeParse(schema, json.output) : json;
  return result.success ? result.output : null;
}

/** A database whose failures are reported, and reach the caller with the code `storage`. */
export function openDatabase(
  { openStorage, reporter }: Pick<Host, 'openStorage' | 'reporter'>,
  name: string,
): KeyValueStorage {
  const storage = openStorage(name);
  const fail =
    (place: FailurePlace) =>
    (error: unknown): never => {
      reporter.report(place, error);
      throw new CodedError('storage', errorMessage(error), error);
    };
  return {
    getAllKeys: () => storage.getAllKeys().catch(fail('storage.read')),
    getMany: keys => storage.getMany(keys).catch(fail('storage.read')),
    setMany: texts => storage.setMany(texts).catch(fail('storage.write')),
    removeMany: keys => storage.removeMany(keys).catch(fail('storage.remove')),
    clear: () => storage.clear().catch(fail('storage.remove')),
  };
}
