import type { User } from 'firebase/auth';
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
import { isDeleted } from '../../domain/records/recordKinds';
import type {
  WholeRecord,
  Collection,
  DeletedSession,
  RecordPath,
  SessionOverview,
} from '../../types/records';
import { CodedError, codeOf } from '../../utils/errors';
import type { Backend } from '../backend/backend';
import {
  type ServerCopy,
  serverCopy,
  sessionUpdate,
  timestampFromMicros,
  wholeDocument,
} from './documents';

const REFUSALS = [
  'permission-denied',
  'not-found',
  'invalid-argument',
  'failed-precondition',
];

export function isRefusal(error: unknown): boolean {
  return REFUSALS.includes(codeOf(error));
}

export interface Page {
  copies: ServerCopy[];
  /** Where the next page starts, or null after the last. */
  next: QueryDocumentSnapshot | null;
}

/** Her documents. A write resolves false if refused; any call rejects if unanswered. */
export interface Remote {
  put: (
    path: RecordPath,
    record: WholeRecord,
    samples: Uint8Array | null,
  ) => Promise<boolean>;
  update: (
    path: RecordPath,
    record: SessionOverview | DeletedSession,
  ) => Promise<boolean>;
  get: (path: RecordPath) => Promise<ServerCopy | null>;
  page: (
    name: Collection,
    fromMicros: number,
    after: Page['next'],
    size: number,
  ) => Promise<Page>;
  isAccountDeleted: () => Promise<boolean>;
  serverTime: () => Promise<number>;
}

export function firestoreRemote(
  { auth, firestore }: Backend,
  uid: string,
): Remote {
  const owner = doc(firestore, 'users', uid);

  async function asOwner<T>(request: (user: User) => Promise<T>): Promise<T> {
    await auth.authStateReady();
    const user = auth.currentUser;
    // Sent without her token, good records would be refused and marked as failed.
    if (user?.uid !== uid) throw new CodedError('signed-out', 'Not signed in.');
    return request(user).catch(async error => {
      if (codeOf(error) !== 'unauthenticated') throw error;
      // The lite client renews a token only when this phone's clock says to.
      await user.getIdToken(true);
      return request(user);
    });
  }

  const write = (request: () => Promise<void>): Promise<boolean> =>
    asOwner(request).then(
      () => true,
      error => (isRefusal(error) ? false : Promise.reject(error)),
    );

  return {
    isAccountDeleted: async () =>
      (
        await asOwner(() => getDoc(doc(firestore, 'deletedAccounts', uid)))
      ).exists(),

    // A new token bears the time at which the server issued it.
    async serverTime() {
      const token = await asOwner(user => user.getIdTokenResult(true));
      return Number(token.claims.iat) * 1000;
    },

    // Merging keeps any field that the server has added. A delete takes those too.
    put: (path, record, samples) =>
      write(() =>
        setDoc(doc(owner, path), wholeDocument(record, samples), {
          merge: !isDeleted(record),
        }),
      ),

    update: (path, record) =>
      write(() => updateDoc(doc(owner, path), sessionUpdate(record))),

    async get(path) {
      const snapshot = await asOwner(() => getDoc(doc(owner, path)));
      return snapshot.exists() ? serverCopy(snapshot) : null;
    },

    async page(name, fromMicros, after, size) {
      const changed = query(
        collection(owner, name),
        where('syncedAt', '>=', timestampFromMicros(fromMicros)),
        orderBy('syncedAt'),
        limit(size),
      );
      const { docs } = await asOwner(() =>
        getDocs(after ? query(changed, startAfter(after)) : changed),
      );
      return {
        copies: docs.map(serverCopy),
        next: docs[size - 1] ?? null,
      };
    },
  };
}
