import { fullRecords } from '../../../testing/fullRecords';
import { reconcile } from './conflict';

test('a Forget stands against a later reading, from either side', () => {
  const device = (state, updatedAt, syncState) => ({
    ...fullRecords['devices/x'],
    state,
    updatedAt,
    syncState,
  });
  expect(
    reconcile(device('paired', 9, 'local'), device('forgotten', 1, 'synced')),
  ).toMatchObject({ state: 'forgotten', syncState: 'synced' });
  expect(
    reconcile(device('forgotten', 1, 'local'), device('paired', 9, 'synced')),
  ).toMatchObject({ state: 'forgotten', updatedAt: 10 });
});
