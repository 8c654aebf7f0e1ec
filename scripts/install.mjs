// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** @type {(path: string) => number} */
const changedAt = path => (existsSync(path) ? statSync(path).mtimeMs : 0);

for (const folder of ['.', 'functions']) {
  const lockedAt = changedAt(join(folder, 'package-lock.json'));
  const installedAt = changedAt(
    join(folder, 'node_modules/.package-lock.json'),
  );
  // An install writes both files, in either order.
  if (installedAt && installedAt + 10_000 >= lockedAt) continue;

  console.log(`Installing the packages of ${join(folder, 'package.json')}…`);
  const command = `npm ${lockedAt ? 'ci' : 'install'} --include=dev --no-audit --no-fund --loglevel=error`;
  if (
    spawnSync(command, { cwd: folder, shell: true, stdio: 'inherit' })
      .status !== 0
  ) {
    console.error(
      'The install failed. Check the network, then run this again.',
    );
    process.exit(1);
  }
}
