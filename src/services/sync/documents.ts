import {
  Bytes,
  type DocumentData,
  type QueryDocumentSnapshot,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore/lite';
import {
  mapTimes,
  readRecord,
  rulesFor,
} from '../../domain/records/collections';
import { redate } from '../../domain/records/wrongClock';
import type { RecordPath, StoredRecord } from '../../types/collections';

/** The companion website reads this, so documents gain only optional fields. */
export const SERVER_SCHEMA = 1;

export interface ServerCopy {
  path: RecordPath;
  /** Null if this release cannot read the document. */
  record: StoredRecord | null;
  samples?: Uint8Array;
}

export function wholeDocument(
  record: StoredRecord,
  samples?: Uint8Array,
): DocumentData {
  const fields: DocumentData = mapTimes(record, Timestamp.fromMillis);
  delete fields.syncState;
  return {
    ...fields,
    ...(samples && {
      syncState: 'synced',
      samples: Bytes.fromUint8Array(samples),
    }),
    schema: SERVER_SCHEMA,
    syncedAt: serverTimestamp(),
  };
}

export function documentUpdate(
  path: RecordPath,
  record: StoredRecord,
): DocumentData {
  const { editableFields } = rulesFor(path);
  const whole = wholeDocument(record);
  if (editableFields === 'all') return whole;
  return Object.fromEntries(
    [...editableFields, 'syncedAt'].map(field => [field, whole[field]]),
  );
}

export function syncedAtOf(snapshot: QueryDocumentSnapshot): number {
  const time = snapshot.get('syncedAt');
  return time instanceof Timestamp ? Math.floor(time.toMillis()) : Infinity;
}

export function serverCopy(snapshot: QueryDocumentSnapshot): ServerCopy {
  const path = `${snapshot.ref.parent.id}/${snapshot.id}` as RecordPath;
  const { schema, samples, ...data } = snapshot.data();
  const fields = mapTimes(data, (time: unknown) =>
    time instanceof Timestamp ? Math.round(time.toMillis()) : null,
  );
  const record =
    schema === SERVER_SCHEMA
      ? readRecord(path, { ...fields, syncState: 'synced' })
      : null;
  return {
    path,
    // Format 1's rules let in dates long after the document's arrival.
    record: record && redate(path, record, 0, syncedAtOf(snapshot)),
    samples: samples instanceof Bytes ? samples.toUint8Array() : undefined,
  };
}
