import { expect } from '@playwright/test';
import { overwriteFields, uidOf } from '../testing/emulatorAdmin';
import { inspect } from './inspect';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

test('with the date 100 days behind Home says so, and her session is in Share View once it is right', async ({
  she,
}) => {
  she.server.aheadMs = 100 * 86_400_000;
  await she.joins();
  await inspect(she, 'wrong-date', 'This phone’s date is wrong');
  await she.completes('Self-Test');
  await expect.poll(() => she.onServer('sessions')).toHaveLength(1);
  she.server.aheadMs = 0;
  await she.comesBackAfter(100);
  await expect(she.text('date is wrong')).toHaveCount(0);
  await she.opens('History');
  await she.taps('Share');
  await she.reads('Sessions completed', '1');
});

test('a note that hers replaced unseen shows under it until she dismisses it', async ({
  she,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await expect.poll(() => she.onServer('sessions')).toHaveLength(1);
  await she.sets('Airplane mode', true);
  const [{ id, updatedAt }] = await she.onServer('sessions');
  await overwriteFields([`users/${await uidOf(she.email)}/sessions/${id}`], {
    notes: { stringValue: 'From my other phone' },
    updatedAt: {
      timestampValue: new Date(Date.parse(updatedAt) + 1).toISOString(),
    },
  });
  await she.field('Notes').fill('From this one');
  await she.sets('Airplane mode', false);
  await she.button('Dismiss').scrollIntoViewIfNeeded();
  await inspect(she, 'replaced-note', 'From my other phone');
  await expect(she.field('Notes')).toHaveValue('From this one');
  await she.taps('Dismiss');
  await expect(she.text('From my other phone')).toHaveCount(0);
});
