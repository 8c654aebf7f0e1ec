import { memoryDisk } from '../../../testing/memoryDisk';
import { upgradeStorage } from './upgrade';

/** Moves each key from one prefix to another, a write at a time. */
const moving = (toFormat, from, to) => ({
  toFormat,
  run: jest.fn(async storage => {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(from),
    );
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      await storage.setMany({ [key.replace(from, to)]: text });
      await storage.removeMany([key]);
    }
  }),
});

let disk, steps, report;
const stored = () => Object.fromEntries(disk.contents('db'));
const upgrade = () => upgradeStorage(disk.open('db'), steps, { report });

beforeEach(() => {
  disk = memoryDisk();
  report = jest.fn();
  disk.contents('db').set('a/1', 'one').set('a/2', 'two');
  steps = [moving(2, 'a/', 'b/'), moving(3, 'b/', 'c/')];
});

test('each step runs once, in order', async () => {
  await upgrade();
  await upgrade();
  expect(stored()).toEqual({ format: '3', 'c/1': 'one', 'c/2': 'two' });
  expect(steps.map(step => step.run.mock.calls.length)).toEqual([1, 1]);
});

describe.each(['kill', 'full disk'])('a %s', mishap => {
  test.each([1, 2, 3, 4, 5, 6])('at write %d loses nothing', async write => {
    expect(await disk.interrupt(upgrade, mishap, write)).toBe(true);
    expect(stored().format).not.toBe('3');
    expect(report).toHaveBeenCalledTimes(mishap === 'kill' ? 0 : 1);
    await upgrade();
    expect(stored()).toEqual({ format: '3', 'c/1': 'one', 'c/2': 'two' });
  });
});

test('storage from a later release is refused, and left as it is', async () => {
  disk.contents('db').set('format', '4');
  await expect(upgrade()).rejects.toThrow('Update Steady');
  expect(stored()).toEqual({ format: '4', 'a/1': 'one', 'a/2': 'two' });
});
