import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import type {
  BackendSettings,
  EMULATORS,
} from '../../src/services/backend/backendSettings';
import { claimPorts, LOOPBACK } from './ports';
import { beforeExit, run, succeeds } from './processes';

export const JAVA_REMEDY =
  'The Firestore emulator needs Java 11 or later: "apt install default-jre-headless" or "brew install openjdk".';

export const hasJava = (): boolean => succeeds('java -version');

interface Options {
  projectId?: string;
  ports?: typeof EMULATORS.ports;
  authOnly?: boolean;
  flags?: string[];
}

/** Starts the emulators, on free ports unless told, and stops them when the script ends. */
export async function startEmulators({
  projectId = 'demo-steady-test',
  ports = { auth: 0, firestore: 0, functions: 0 },
  authOnly = false,
  flags = [],
}: Options = {}): Promise<BackendSettings> {
  if (!authOnly && !hasJava()) throw new Error(JAVA_REMEDY);
  const { websocket, ...claimed } = await claimPorts({
    ...ports,
    hub: 0,
    logging: 0,
    eventarc: 0,
    tasks: 0,
    websocket: 0,
  });
  if (!authOnly) await run('npm run -s --prefix functions build');

  // The CLI takes ports only from a file, which has to be in the project's root.
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  for (const [name, port] of Object.entries(claimed)) {
    config.emulators[name] = { host: LOOPBACK, port };
  }
  config.emulators.firestore.websocketPort = websocket;
  const configPath = `.firebase-${process.pid}.json`;
  writeFileSync(configPath, JSON.stringify(config));
  beforeExit(() => rmSync(configPath));

  console.log('Starting the Firebase emulators…');
  const only = authOnly ? 'auth' : 'auth,firestore,functions';
  await startCli([
    'emulators:start',
    '--only',
    only,
    '--project',
    projectId,
    '--config',
    configPath,
    ...flags,
  ]);
  const { auth, firestore, functions } = claimed;
  return {
    apiKey: 'demo',
    projectId,
    emulators: { host: LOOPBACK, auth, firestore, functions },
  };
}

function startCli(args: string[]): Promise<void> {
  const [command, ...prefix] = succeeds('command -v firebase')
    ? ['firebase']
    : ['npx', '--yes', 'firebase-tools@14'];
  // In a group of its own it gets one interrupt; a second would skip saving its data.
  const cli = spawn(command, [...prefix, ...args], {
    detached: true,
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
  const closed = once(cli, 'close');
  beforeExit(async () => {
    if (cli.pid && cli.exitCode === null && cli.signalCode === null) {
      process.kill(-cli.pid, 'SIGINT');
    }
    await closed;
  });

  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [cli.stdout, cli.stderr]) {
      stream.on('data', chunk => {
        output = (output + chunk).slice(-8000);
        if (output.includes('All emulators ready')) resolve();
      });
    }
    closed.then(
      () => reject(new Error(`The emulators did not start:\n${output}`)),
      reject,
    );
  });
}
