import { cloudPhone } from '../../../testing/cloudPhone';
import { newEmail, serverDocuments } from '../../../testing/emulatorAdmin';
import { fullRecords } from '../../../testing/fullRecords';
import { someSamples } from '../../../testing/testPhone';
import {
  checkInSchema,
  deviceSchema,
  profileSchema,
  repSchema,
  sessionSchema,
} from '../../types/records';
import { firestoreRemote } from './remote';

test.each([
  ['profile', profileSchema, fullRecords['profile/main']],
  ['device', deviceSchema, fullRecords['devices/x']],
  ['session', sessionSchema, fullRecords['sessions/x']],
  ['check-in', checkInSchema, fullRecords['checkIns/x']],
  ['rep', repSchema, fullRecords['sessions/x'].reps[0]],
])('the full %s has every field of its schema', (_, schema, record) => {
  expect(Object.keys(record).sort()).toEqual(
    Object.keys(schema.entries).sort(),
  );
});

test.each(Object.entries(fullRecords))(
  '%s passes the rules with every optional field, and comes back the same',
  async (path, fields) => {
    const phone = cloudPhone();
    await phone.enter('signUp', newEmail());
    const userId = phone.app.account.state.get().uid;
    const remote = firestoreRemote(phone.backend, userId);
    const { replacedNote, ...created } = { ...fields, userId };
    const edited = {
      ...created,
      ...(replacedNote && { replacedNote }),
      updatedAt: fields.updatedAt + 1,
    };
    if ('nickname' in edited) edited.nicknameEditedAt++;
    for (const record of [created, edited]) {
      const entry = {
        record: { ...record, syncState: 'local' },
      };
      await remote.send(
        path,
        entry,
        'reps' in record ? someSamples : undefined,
      );
      expect((await remote.get(path)).record).toEqual(record);
    }
    const [stored] = await serverDocuments(userId, path.split('/')[0]);
    for (const name of Object.keys(stored).filter(key => key.endsWith('At'))) {
      expect([name, stored[name]]).toEqual([name, expect.stringMatching(/Z$/)]);
    }
    await phone.close();
  },
);
