import { initializeApp } from 'firebase/app';
import {
  type Auth,
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  type Firestore,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  type Functions,
  getFunctions,
} from 'firebase/functions';
import type { BackendSettings } from './backendSettings';

export interface Backend {
  auth: Auth;
  /** The lite client: offline it fails at once, where the full one queues by itself. */
  firestore: Firestore;
  functions: Functions;
}

export function connectBackend(
  { emulators, ...options }: BackendSettings,
  persistence: Persistence,
  appName?: string,
): Backend {
  // Firestore logs the whole body of a failed request, which is her health data.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  // Given only a region, the library expects `new URL` to throw, and React Native's does not.
  const functions = getFunctions(
    app,
    `https://us-central1-${options.projectId}.cloudfunctions.net`,
  );
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulators.host, emulators.firestore);
    connectFunctionsEmulator(functions, emulators.host, emulators.functions);
  }
  return { auth, firestore, functions };
}
