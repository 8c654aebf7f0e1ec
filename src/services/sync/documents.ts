import {
  Bytes,
  deleteField,
  type DocumentData,
  type QueryDocumentSnapshot,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore/lite';
import {
  SESSION_CONTENT_FIELDS,
  TIME_FIELDS,
} from '../../domain/records/fields';
import { readRecord } from '../../domain/records/readRecord';
import { isDeleted, isSession } from '../../domain/records/recordKinds';
import type {
  WholeRecord,
  DeletedSession,
  RecordPath,
  SessionOverview,
} from '../../types/records';

/** The companion website and older phones read this, so documents gain only optional fields. */
export const SERVER_SCHEMA = 1;

export interface ServerCopy {
  path: RecordPath;
  /** Null if this release cannot read the document. */
  record: WholeRecord | null;
  samples?: Uint8Array;
  /** `syncedAt` at the server's full precision, which a cursor needs. */
  syncedMicros: number;
}

function convertTimes(
  fields: DocumentData,
  convert: (time: never) => unknown,
): DocumentData {
  const converted = { ...fields };
  for (const field of TIME_FIELDS) {
    if (field in fields) converted[field] = convert(fields[field] as never);
  }
  return converted;
}

export function wholeDocument(
  record: WholeRecord,
  samples: Uint8Array | null,
): DocumentData {
  const fields = convertTimes(record, Timestamp.fromMillis);
  delete fields.syncState;
  return {
    ...fields,
    ...(isSession(record) && {
      syncState: 'synced',
      samples: Bytes.fromUint8Array(samples ?? new Uint8Array()),
    }),
    schema: SERVER_SCHEMA,
    syncedAt: serverTimestamp(),
  };
}

/** All that can change in a session. A delete takes the health data with it. */
export function sessionUpdate(
  record: SessionOverview | DeletedSession,
): DocumentData {
  return {
    ...(isDeleted(record)
      ? Object.fromEntries(
          [...SESSION_CONTENT_FIELDS, 'syncState', 'samples'].map(field => [
            field,
            deleteField(),
          ]),
        )
      : {
          notes: record.notes,
          startedAt: Timestamp.fromMillis(record.startedAt),
          localDate: record.localDate,
        }),
    deleted: record.deleted,
    updatedAt: Timestamp.fromMillis(record.updatedAt),
    syncedAt: serverTimestamp(),
  };
}

export function timestampFromMicros(micros: number): Timestamp {
  return new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
}

export function serverCopy(snapshot: QueryDocumentSnapshot): ServerCopy {
  const path = `${snapshot.ref.parent.id}/${snapshot.id}` as RecordPath;
  const { schema, samples, syncedAt, ...data } = snapshot.data();
  const fields = convertTimes(data, (time: unknown) =>
    time instanceof Timestamp ? Math.round(time.toMillis()) : null,
  );
  return {
    path,
    record:
      schema === SERVER_SCHEMA
        ? readRecord(path, { ...fields, syncState: 'synced' })
        : null,
    samples: samples instanceof Bytes ? samples.toUint8Array() : undefined,
    syncedMicros:
      syncedAt instanceof Timestamp
        ? syncedAt.seconds * 1e6 + Math.floor(syncedAt.nanoseconds / 1000)
        : 0,
  };
}
