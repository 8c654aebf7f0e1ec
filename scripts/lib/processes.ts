import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { errorMessage } from '../../src/utils/errors';

const cleanUps: (() => unknown)[] = [];
let finishing = false;

export function succeeds(command: string): boolean {
  return spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;
}

export async function run(
  command: string,
  env: Record<string, string> = {},
): Promise<void> {
  const child = spawn(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  beforeExit(() => child.kill());
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`Failed: ${command}`);
}

export function beforeExit(cleanUp: () => unknown): void {
  cleanUps.unshift(cleanUp);
}

async function finish(status: number): Promise<void> {
  if (finishing) return;
  finishing = true;
  for (const cleanUp of cleanUps) await cleanUp();
  process.exit(status);
}

/** Runs a script, and cleans up after it however it ends. */
export function main(script: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => finish(130));
  }
  script().then(
    () => finish(Number(process.exitCode ?? 0)),
    error => {
      if (!finishing) console.error(`\n${errorMessage(error)}`);
      finish(1);
    },
  );
}
