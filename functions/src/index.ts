import { initializeApp } from 'firebase-admin/app';
import { type FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

const MARKER_LIFE_MS = 24 * 60 * 60 * 1000;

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

    const firestore = getFirestore();
    // First, so that the rules stop her other phone from writing anything back.
    await firestore
      .doc(`deletedAccounts/${uid}`)
      .set({ expiresAt: Timestamp.fromMillis(Date.now() + MARKER_LIFE_MS) });
    await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
    await getAuth()
      .deleteUser(uid)
      .catch((error: FirebaseAuthError) => {
        if (error.code !== 'auth/user-not-found') throw error;
      });
  },
);
