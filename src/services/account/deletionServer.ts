import { doc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import type { Receipt } from '../../domain/deletion';
import type { Backend } from '../backend/backend';

const DELETE_TIMEOUT_MS = 300_000;

export interface DeletionServer {
  /** Deletes the account that is signed in, if it is still this one. */
  deleteAccount: (uid: string, receiptId: string) => Promise<void>;
  /** Needs no token, because a deleted account has none. */
  progress: (receiptId: string) => Promise<Receipt>;
}

export function deletionServer({
  auth,
  firestore,
  functions,
}: Backend): DeletionServer {
  return {
    async deleteAccount(uid, receiptId) {
      await auth.authStateReady();
      await httpsCallable(functions, 'deleteAccount', {
        timeout: DELETE_TIMEOUT_MS,
      })({ expectedUid: uid, receiptId });
    },

    async progress(receiptId) {
      const receipt = await getDoc(
        doc(firestore, 'deletionReceipts', receiptId),
      );
      if (!receipt.exists()) return 'absent';
      return receipt.get('finished') ? 'finished' : 'begun';
    },
  };
}
