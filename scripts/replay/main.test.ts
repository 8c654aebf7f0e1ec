import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { goodLift, traceOf } from '../../testing/traces';

test('replay scores the good files, and names each bad one with its cause', () => {
  const folder = mkdtempSync(join(tmpdir(), 'steady-'));
  const contents = {
    'notepad.json': `\ufeff${JSON.stringify({ ...traceOf([goodLift]), routine: 'Quick' })}\r\n`,
    'cut.json': '{"routine": "qu',
    'degrees.json': '{"routine": "quick", "frames": [[0, 0, 4.5, 80]]}',
    'long.json': JSON.stringify(
      traceOf([], {
        plan: { holds: 1, holdSec: 16, restSec: 4, fastLifts: 0 },
      }),
    ),
    'empty.json': '{"routine": "test", "frames": []}',
  };
  const files = Object.entries(contents).map(([name, text]) => {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
  });
  const run = spawnSync('npm', ['run', '-s', 'replay', '--', ...files], {
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });

  expect(
    run.stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    { repsDone: 1, correctPct: 100, cues: [[3000, 8000]], sampleCount: 361 },
    null,
  ]);
  expect(run.stderr).toMatch(/cut\.json: .*JSON/);
  expect(run.stderr).toContain(
    'degrees.json: frames.0.2: angleTenths must be a whole number',
  );
  expect(run.stderr).toContain(
    'long.json: plan.holdSec: must be a whole number from 2 to 15',
  );
  expect(run.status).toBe(1);
});
