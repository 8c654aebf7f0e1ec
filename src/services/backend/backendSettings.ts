export interface BackendSettings {
  apiKey: string;
  projectId: string;
  emulators: {
    host: string;
    auth: number;
    firestore: number;
    functions: number;
  } | null;
}

/** Where `npm run demo` starts them. */
export const EMULATORS = {
  projectId: 'demo-steady',
  ports: { auth: 9099, firestore: 8080, functions: 5001 },
};

/** Null for a release that names no project: it never falls back to the emulators. */
export function backendSettings(
  env: Record<string, string | undefined>,
  mayUseEmulators: boolean,
): BackendSettings | null {
  const apiKey = env.FIREBASE_API_KEY?.trim();
  const projectId = env.FIREBASE_PROJECT_ID?.trim();
  if (apiKey && projectId) return { apiKey, projectId, emulators: null };
  if (apiKey || projectId || !mayUseEmulators) return null;
  return {
    apiKey: 'demo',
    projectId: EMULATORS.projectId,
    emulators: {
      host: env.EMULATOR_HOST?.trim() || '127.0.0.1',
      ...EMULATORS.ports,
    },
  };
}
