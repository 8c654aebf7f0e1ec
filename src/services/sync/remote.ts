import { signOut, type User } from 'firebase/auth';
import {
  collection,
  doc,
  type DocumentReference,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  runTransaction,
  startAfter,
  Timestamp,
  type Transaction,
  where,
} from 'firebase/firestore/lite';
import { isTombstone } from '../../domain/records/collections';
import { reconcile } from '../../domain/records/reconcile';
import type { Collection, Entry, RecordPath } from '../../types/collections';
import { CodedError, codeOf } from '../../utils/errors';
import type { Backend } from '../backend/backend';
import {
  documentUpdate,
  type ServerCopy,
  serverCopy,
  syncedAtOf,
  wholeDocument,
} from './documents';

const REFUSALS = [
  'permission-denied',
  'not-found',
  'invalid-argument',
  // With these, her other phone wrote between this one's read and its write.
  'failed-precondition',
  'already-exists',
  'aborted',
];

export function isRefusal(error: unknown): boolean {
  return REFUSALS.includes(codeOf(error));
}

export interface Page {
  copies: ServerCopy[];
  /** `syncedAt` of the last document so far, or 0. */
  lastAt: number;
  /** Where the next page starts, or null after the last. */
  next: QueryDocumentSnapshot | null;
}

/** Her documents. A call rejects if it is refused or unanswered. */
export interface Remote {
  /** Joins the entry with the server's copy, in a transaction, and returns what the server then holds. */
  send: (
    path: RecordPath,
    entry: Entry,
    samples?: Uint8Array,
  ) => Promise<ServerCopy>;
  get: (path: RecordPath) => Promise<ServerCopy | null>;
  page: (
    name: Collection,
    fromAt: number,
    after: Page['next'],
    size: number,
  ) => Promise<Page>;
  isAccountDeleted: () => Promise<boolean>;
  serverTime: () => Promise<number>;
}

async function writeJoined(
  transaction: Transaction,
  reference: DocumentReference,
  path: RecordPath,
  entry: Entry,
  samples?: Uint8Array,
): Promise<ServerCopy> {
  const snapshot = await transaction.get(reference);
  const theirs = snapshot.exists() ? serverCopy(snapshot) : null;
  const record = theirs?.record
    ? reconcile(path, entry, theirs.record)
    : entry.record;
  if (theirs && record.syncState === 'synced') return theirs;
  // A delete takes every field with it. An update keeps any that the server has added.
  if (isTombstone(record)) transaction.set(reference, wholeDocument(record));
  else if (!theirs) transaction.set(reference, wholeDocument(record, samples));
  else if (theirs.record) {
    transaction.update(reference, documentUpdate(path, record));
  }
  // What this release cannot read, she may delete but not overwrite.
  else return theirs;
  return { ...theirs, path, record: { ...record, syncState: 'synced' } };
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
      // Auth signs her out by itself for every lost token but this one.
      if (codeOf(error) === 'auth/invalid-refresh-token') await signOut(auth);
      if (codeOf(error) !== 'unauthenticated') throw error;
      // The lite client renews a token only when this phone's clock says to.
      await user.getIdToken(true);
      return request(user);
    });
  }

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

    send: (path, entry, samples) =>
      asOwner(() =>
        runTransaction(
          firestore,
          transaction =>
            writeJoined(transaction, doc(owner, path), path, entry, samples),
          { maxAttempts: 1 },
        ),
      ),

    async get(path) {
      const snapshot = await asOwner(() => getDoc(doc(owner, path)));
      return snapshot.exists() ? serverCopy(snapshot) : null;
    },

    async page(name, fromAt, after, size) {
      const changed = query(
        collection(owner, name),
        where('syncedAt', '>=', Timestamp.fromMillis(fromAt)),
        orderBy('syncedAt'),
        limit(size),
      );
      const { docs } = await asOwner(() =>
        getDocs(after ? query(changed, startAfter(after)) : changed),
      );
      const last = docs.at(-1) ?? after;
      return {
        copies: docs.map(serverCopy),
        lastAt: last ? syncedAtOf(last) : 0,
        next: docs[size - 1] ?? null,
      };
    },
  };
}
