import { existsSync } from 'node:fs';
import { EMULATORS } from '../src/services/backend/backendSettings';
import { hasJava, JAVA_REMEDY, startEmulators } from './lib/emulators';
import { claimPorts } from './lib/ports';
import { servePreview } from './lib/previewServer';
import { main } from './lib/processes';

const APP_PORT = 5173;
const DATA = '.demo-data';

main(async () => {
  const offset = Number(process.env.PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset)) {
    throw new Error('PORT_OFFSET must be a whole number, such as 100.');
  }
  const { auth, firestore, functions } = EMULATORS.ports;
  const { app } = await claimPorts({ app: APP_PORT + offset });

  const authOnly = !hasJava();
  // An export replaces the whole folder, so Auth alone must not save over Firestore's data.
  const maySave = !authOnly || !existsSync(`${DATA}/firestore_export`);
  const backend = await startEmulators({
    projectId: EMULATORS.projectId,
    ports: {
      auth: auth + offset,
      firestore: firestore + offset,
      functions: functions + offset,
    },
    authOnly,
    flags: [
      ...(existsSync(DATA) ? ['--import', DATA] : []),
      ...(maySave ? ['--export-on-exit', DATA] : []),
    ],
  });

  const warning = authOnly
    ? `Training works, but sync and Delete account do not. ${JAVA_REMEDY}`
    : undefined;
  const address = await servePreview({ backend, warning, port: app });
  if (warning) console.warn(warning);
  console.log(
    `\nSteady is running at ${address}\nCreate an account with any made-up email. Ctrl-C stops it.`,
  );
  await new Promise(() => {});
});
