import { memoryDisk } from '../../../testing/memoryDisk';
import { simulatedClock } from '../../../testing/simulatedClock';
import { CodedError } from '../../utils/errors';
import { createFailureReporter } from './failureReporter';

let clock, disk, reporter;

beforeEach(() => {
  [clock, disk] = [simulatedClock(), memoryDisk()];
  reporter = createFailureReporter(clock, disk.open);
});

test('a failure keeps its time, its place and its codes, and no message', async () => {
  const cause = Object.assign(new TypeError('peak 3.4'), {
    code: 'her note: leaked today',
  });
  reporter.report(
    'sync.pass',
    new CodedError('storage', 'zoe@example.com', cause),
  );
  await clock.advance(0);
  expect(JSON.parse(disk.contents('steady-failures').get('failures'))).toEqual([
    {
      occurredAt: clock.now(),
      place: 'sync.pass',
      code: 'storage < TypeError',
    },
  ]);
});

test('the last 50 outlast a restart', async () => {
  for (let i = 1; i <= 60; i++) reporter.report(`sync.${i}`, null);
  await clock.advance(0);
  reporter = createFailureReporter(clock, disk.open);
  reporter.report('sync.61', undefined);
  await clock.advance(0);
  expect(reporter.failures.get().map(failure => failure.place)).toEqual(
    Array.from({ length: 50 }, (_, i) => `sync.${61 - i}`),
  );
});

test('on a full disk they stay in memory', async () => {
  disk.full = true;
  reporter.report('storage.write', new Error());
  await clock.advance(0);
  expect(reporter.failures.get()).toMatchObject([
    { place: 'storage.failures' },
    { place: 'storage.write' },
  ]);
});
