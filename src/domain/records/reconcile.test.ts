import { fullRecords } from '../../../testing/fullRecords';
import { readRecord } from './collections';
import { reconcile } from './reconcile';
import { changeSettings } from './settingStamps';

test('a Forget stands against a later reading, from either side', () => {
  const device = (state, updatedAt, syncState) => ({
    ...fullRecords['devices/x'],
    state,
    updatedAt,
    syncState,
  });
  const join = (record, theirs) => reconcile('devices/x', { record }, theirs);
  expect(
    join(device('paired', 9, 'local'), device('forgotten', 1, 'synced')),
  ).toMatchObject({ state: 'forgotten', syncState: 'synced' });
  expect(
    join(device('forgotten', 1, 'local'), device('paired', 9, 'synced')),
  ).toMatchObject({ state: 'forgotten', updatedAt: 10 });
});

test('only a collection whose records can be deleted has tombstones', () => {
  const tombstone = {
    id: 'x',
    userId: 'her',
    updatedAt: 1,
    syncState: 'synced',
    deleted: true,
  };
  expect(
    ['sessions/x', 'devices/x', 'profile/main'].map(path =>
      readRecord(path, tombstone),
    ),
  ).toEqual([tombstone, null, null]);
});

test('a setting that is a list is stamped only when its content changes', () => {
  const profile = { ...fullRecords['profile/main'], reminderTimes: ['08:30'] };
  const stampAfter = reminderTimes =>
    changeSettings(profile, { ...profile, reminderTimes }, 9e12)
      .reminderTimesEditedAt;
  expect([stampAfter(['08:30']), stampAfter(['08:30', '20:00'])]).toEqual([
    profile.reminderTimesEditedAt,
    9e12,
  ]);
});

test('a note that she never wrote does not replace one from her other phone', () => {
  const theirs = fullRecords['sessions/x'];
  const record = {
    ...theirs,
    notes: '',
    updatedAt: theirs.updatedAt + 9,
    syncState: 'local',
  };
  expect(reconcile('sessions/x', { record }, theirs)).toEqual(theirs);
});
