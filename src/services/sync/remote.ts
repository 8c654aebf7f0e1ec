import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  setDoc,
  startAfter,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import type {
  AnyRecord,
  Collection,
  DeletedSession,
  RecordPath,
  Session,
} from '../../types/records';
import { codeOf } from '../../utils/errors';
import type { Backend } from '../backend/backend';
import {
  type ServerCopy,
  serverCopy,
  sessionUpdate,
  timestampFromMicros,
  wholeDocument,
} from './documents';

const PAGE_SIZE = 100;
const REFUSALS = [
  'permission-denied',
  'not-found',
  'invalid-argument',
  'failed-precondition',
];

export interface Page {
  copies: ServerCopy[];
  /** Where the next page starts, or null after the last. */
  next: QueryDocumentSnapshot | null;
}

/** Her documents. A write resolves false if refused; any call rejects if unanswered. */
export interface Remote {
  put: (
    path: RecordPath,
    record: AnyRecord,
    samples: Uint8Array | null,
  ) => Promise<boolean>;
  update: (
    path: RecordPath,
    record: Session | DeletedSession,
  ) => Promise<boolean>;
  get: (path: RecordPath) => Promise<ServerCopy | null>;
  page: (
    name: Collection,
    fromMicros: number,
    after: Page['next'],
  ) => Promise<Page>;
}

export function firestoreRemote(
  { auth, firestore }: Backend,
  uid: string,
): Remote {
  const owner = doc(firestore, 'users', uid);

  async function asOwner<T>(request: () => Promise<T>): Promise<T> {
    await auth.authStateReady();
    const user = auth.currentUser;
    // Sent without her token, good records would be refused and marked as failed.
    if (user?.uid !== uid) throw new Error('Not signed in.');
    return request().catch(async error => {
      if (codeOf(error) !== 'unauthenticated') throw error;
      // The lite client renews a token only when this phone's clock says to.
      await user.getIdToken(true);
      return request();
    });
  }

  const write = (request: () => Promise<void>): Promise<boolean> =>
    asOwner(request).then(
      () => true,
      error =>
        REFUSALS.includes(codeOf(error)) ? false : Promise.reject(error),
    );

  return {
    put: (path, record, samples) =>
      write(() => setDoc(doc(owner, path), wholeDocument(record, samples))),

    update: (path, record) =>
      write(() => updateDoc(doc(owner, path), sessionUpdate(record))),

    async get(path) {
      const snapshot = await asOwner(() => getDoc(doc(owner, path)));
      return snapshot.exists() ? serverCopy(snapshot) : null;
    },

    async page(name, fromMicros, after) {
      const changed = query(
        collection(owner, name),
        where('syncedAt', '>=', timestampFromMicros(fromMicros)),
        orderBy('syncedAt'),
        limit(PAGE_SIZE),
      );
      const { docs } = await asOwner(() =>
        getDocs(after ? query(changed, startAfter(after)) : changed),
      );
      return {
        copies: docs.map(serverCopy),
        next: docs[PAGE_SIZE - 1] ?? null,
      };
    },
  };
}
