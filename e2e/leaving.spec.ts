import { expect } from '@playwright/test';
import { manageAccounts, uidOf } from '../testing/emulatorAdmin';
import { inspect } from './inspect';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

test('Delete account has no Cancel once it is sent, and says what is known', async ({
  she,
  page,
}) => {
  await she.joins();
  const held = new Promise(resolve => page.route(/deleteAccount/, resolve));
  await she.opens('Settings');
  await she.taps('Delete account', 'Delete everything');
  await page.keyboard.press('Escape');
  await inspect(she, 'deleting', 'Deleting your account');
  await expect(she.button('Cancel')).toHaveCount(0);
  await she.waits(18);
  await inspect(she, 'not-confirmed', /Not confirmed.*may still exist/);
  await (await held).continue();
  await inspect(she, 'deleted', 'have been deleted');
});

test('signing out warns of an unsent delete, and can remove her data', async ({
  she,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.hasSynced();
  await she.sets('Airplane mode', true);
  await she.taps('Delete', 'Delete session');
  await she.opens('Settings');
  await she.taps('Sign out');
  await she.app.getByRole('switch', { name: 'Remove my data' }).click();
  await inspect(she, 'remove-data', /1 change, .* will be lost/);
  await she.taps('Remove and sign out');
  await she.sees('Create account');
});

test('with her token lost, no form has her email, and she can remove her data', async ({
  she,
  page,
}) => {
  await she.joins();
  await manageAccounts('accounts:delete', { localId: await uidOf(she.email) });
  await page.reload();
  await inspect(she, 'expired', 'Please sign in again');
  for (const form of ['Sign in', 'Create account']) {
    await she.taps(form);
    await expect(she.field('Email')).toHaveValue('');
    await she.taps('Back');
  }
  await she.taps('Remove it from this phone', 'Remove the data');
  await expect(she.text('Please sign in again')).toHaveCount(0);
});

test('Welcome offers to remove a signed-out account’s data, and counts what never synced', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.sets('Airplane mode', true);
  await she.completes('Self-Test');
  await she.taps('Done');
  await she.opens('Settings');
  await she.taps('Sign out', 'Yes, sign out');
  await she.sees('1 session never synced');
  await page.reload();
  await she.button('Remove it from this phone').scrollIntoViewIfNeeded();
  await inspect(she, 'signed-out-data', '1 session never synced');
  await she.taps('Remove it from this phone', 'Remove the data');
  await expect(she.text('has data on this phone')).toHaveCount(0);
});

test('after Share View her notes stay hidden, whichever way she came', async ({
  she,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.field('Notes').fill('private');
  await she.taps('Done');
  await she.opens('History');
  await she.taps('Share', 'Done', /3 of 3/);
  await she.sees('Show my notes');
  await expect(she.field('Notes')).toHaveCount(0);
});
