import { initializeApp } from 'firebase-admin/app';
import { type FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

const MARKER_DAYS = 1;
const RECEIPT_DAYS = 90;

const expiryIn = (days: number): Timestamp =>
  Timestamp.fromMillis(Date.now() + days * 24 * 60 * 60 * 1000);

initializeApp();

/** Removes the caller's documents, then her sign-in. Calling it again is harmless. */
export const deleteAccount = onCall(
  { timeoutSeconds: 300 },
  async (request): Promise<void> => {
    const uid = request.auth?.uid;
    if (!uid) {
      throw new HttpsError(
        'unauthenticated',
        'Sign in to delete your account.',
      );
    }

    const { expectedUid, receiptId = null } = request.data ?? {};
    // A request that was held up must not delete whoever has signed in since.
    if (expectedUid !== uid) {
      throw new HttpsError(
        'permission-denied',
        'That is not the account that is signed in.',
      );
    }
    if (receiptId !== null && !/^[\w-]{32,64}$/.test(receiptId)) {
      throw new HttpsError(
        'invalid-argument',
        'receiptId must be 32 to 64 letters, digits or dashes.',
      );
    }

    const firestore = getFirestore();
    const record = (finished: boolean): Promise<unknown> => {
      // An unfinished marker stays, so that her next sign-in finishes the work.
      const batch = firestore
        .batch()
        .set(
          firestore.doc(`deletedAccounts/${uid}`),
          finished ? { expiresAt: expiryIn(MARKER_DAYS) } : {},
        );
      if (receiptId) {
        batch.set(firestore.doc(`deletionReceipts/${receiptId}`), {
          finished,
          expiresAt: expiryIn(RECEIPT_DAYS),
        });
      }
      return batch.commit();
    };

    // First, so that the rules stop her other phone from writing anything back.
    await record(false);
    await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
    await getAuth()
      .deleteUser(uid)
      .catch((error: FirebaseAuthError) => {
        if (error.code !== 'auth/user-not-found') throw error;
      });
    await record(true);
  },
);
