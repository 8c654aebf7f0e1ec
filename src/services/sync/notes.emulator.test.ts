import { networks } from '../../../testing/cloudPhone';
import {
  a,
  b,
  expectEverywhere,
  shared,
  syncInTurn,
} from '../../../testing/syncedPhones';

test.each(['delete', 'note'])(
  'a delete is final against a later note, if the %s syncs first',
  async first => {
    await shared();
    await a.records.deleteSession('s');
    b.clockErrorMs = 30_000;
    await b.records.editNote('s', 'typed later');
    await syncInTurn(...(first === 'delete' ? [a, b, a] : [b, a, b]));
    await expectEverywhere([]);
  },
);

test('a note that ends in half an emoji still syncs', async () => {
  await shared();
  await a.records.editNote('s', 'cut 🌿'.slice(0, -1));
  await syncInTurn(a, b);
  await expectEverywhere([{ notes: expect.stringMatching(/^cut /) }]);
});

test.each(['🌿'.repeat(250), '漢'.repeat(500), ' שלום\r\n<b>x</b>\t\0 '])(
  'note %# that the app accepts, the rules accept',
  async notes => {
    await shared();
    await a.records.editNote('s', notes);
    await syncInTurn(a, b);
    await expectEverywhere([{ notes }]);
  },
);

describe.each(['earlier', 'later'])(
  'of two notes, with the %s syncing first,',
  first => {
    beforeEach(async () => {
      await shared();
      await a.records.editNote('s', 'Sore today');
      b.clockErrorMs = 5000;
      await b.records.editNote('s', 'Ask about standing');
      await syncInTurn(...(first === 'earlier' ? [a, b, a] : [b, a, b]));
    });

    test('the later stays, and the other is kept until she dismisses it', async () => {
      await expectEverywhere([
        { notes: 'Ask about standing', replacedNote: 'Sore today' },
      ]);
      await a.records.editNote('s', 'Asked');
      await syncInTurn(a, b);
      await expectEverywhere([{ notes: 'Asked', replacedNote: 'Sore today' }]);
      await a.records.dismissReplacedNote('s');
      await syncInTurn(a, b);
      await expectEverywhere([{ notes: 'Asked', replacedNote: '' }]);
    });
  },
);

test("a note that lands between the other phone's read and its write is kept", async () => {
  await shared();
  await a.records.editNote('s', 'earlier');
  b.clockErrorMs = 5000;
  await b.records.editNote('s', 'later');
  const realFetch = global.fetch;
  const requests = jest
    .spyOn(global, 'fetch')
    .mockImplementation(async (url, options) => {
      if (url.includes(':commit')) {
        requests.mockRestore();
        await a.syncNow();
      }
      return realFetch(url, options);
    });
  await syncInTurn(b, a);
  await expectEverywhere([{ notes: 'later', replacedNote: 'earlier' }]);
});

test('text that she replaced herself is not kept, even if its answer was lost', async () => {
  await shared();
  await a.records.editNote('s', 'First thought');
  a.network = networks.losingAnswers;
  await a.syncNow();
  a.network = networks.good;
  await a.records.editNote('s', 'Second');
  await syncInTurn(a, b);
  await expectEverywhere([{ notes: 'Second', replacedNote: '' }]);
});

test('notes that two slow clocks gave the same time are both kept', async () => {
  await shared();
  a.clockErrorMs = b.clockErrorMs = -3_600_000;
  await a.records.editNote('s', 'Sore today');
  await b.records.editNote('s', 'Ask');
  await b.records.editNote('s', 'Ask about standing');
  await syncInTurn(a, b, a);
  await expectEverywhere([
    { notes: 'Ask about standing', replacedNote: 'Sore today' },
  ]);
});

test("her new note replaces her own, though the other phone's was set beside it later", async () => {
  await shared();
  await a.records.editNote('s', 'Sore today');
  b.clockErrorMs = 5000;
  await b.records.editNote('s', 'First thought');
  await syncInTurn(b, a);
  b.clockErrorMs = -3_600_000;
  await b.records.editNote('s', 'Second');
  await syncInTurn(b, a);
  await expectEverywhere([{ notes: 'Second', replacedNote: 'Sore today' }]);
});
