import { codeOf, errorMessage } from '../../utils/errors';

const NO_MATCH = 'That email and password do not match an account.';

const MESSAGES: Record<string, string> = {
  'auth/network-request-failed':
    'The server could not be reached. Check your connection.',
  'auth/invalid-credential': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/invalid-email': 'That does not look like an email address.',
  'auth/email-already-in-use':
    'That email already has an account. Sign in instead.',
  'auth/weak-password':
    'That password is too easy to guess. Choose a longer one.',
  'auth/too-many-requests':
    'Too many tries. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been disabled.',
};

export function explainAuthError(error: unknown): never {
  const code = codeOf(error);
  throw new Error(
    MESSAGES[code] ?? `That did not work (${code || errorMessage(error)}).`,
    { cause: error },
  );
}
