import { expect } from '@playwright/test';
import { serverDocuments, uidOf } from '../testing/emulatorAdmin';
import { patientAt, test } from './patient';

const NICKNAME = 'ليلى 🌿 <b>';
const NOTE = 'Easier today 💪🏽\n\nשלום <b>bold?</b> &amp; ';

test('from signing up to deleting the account', async ({ she, browser }) => {
  await she.signsUp();
  await she.field('Nickname').fill(NICKNAME);
  await she.app.getByRole('switch', { name: 'Daily reminder' }).click();
  await she.taps(/Reminder time/);
  await she.field('Time of day').fill('20:15');
  await she.taps('Confirm', 'Continue');
  await she.allowsBluetooth();
  await she.taps(/Stand-in trainer/);
  await she.completes('Self-Test');
  await she.taps('Back');
  await she.completes();
  await she.field('Notes').fill(NOTE);
  await she.field('Notes').pressSequentially('mid-wo');
  await she.taps('Back');
  await expect
    .poll(async () =>
      (await she.onServer('sessions')).map(session => session.notes).sort(),
    )
    .toEqual(['', `${NOTE}mid-wo`]);

  const elsewhere = patientAt(await browser.newPage(), she.email);
  await elsewhere.page.clock.install({
    time: await she.page.evaluate(() => Date.now()),
  });
  await elsewhere.page.goto('/');
  await elsewhere.signsIn(` ${she.email.toUpperCase()} `);
  await elsewhere.sees(`Hello, ${NICKNAME}`);
  await expect(elsewhere.panel).toContainText(
    /“Time for your session”, .*20:15:00/,
  );
  await elsewhere.taps(/Last session/);
  await expect(elsewhere.field('Notes')).toHaveValue(`${NOTE}mid-wo`);
  await expect(
    elsewhere.field('Curve of the whole session').locator('path').last(),
  ).toBeVisible();
  await elsewhere.taps('Share');
  await elsewhere.reads('Sessions completed', '2');

  const uid = await uidOf(she.email);
  await elsewhere.taps('Done', 'Back');
  await elsewhere.opens('Settings');
  await elsewhere.taps('Delete account', 'Delete everything');
  await elsewhere.sees('Create account', 'have been deleted');
  await she.opens('Settings');
  await she.taps('Sync now');
  await she.sees('on the server and on this phone');
  for (const collection of ['profile', 'devices', 'checkIns', 'sessions']) {
    expect(await serverDocuments(uid, collection)).toEqual([]);
  }
  expect(await uidOf(she.email)).toBeUndefined();
  await expect(elsewhere.panel).not.toContainText('Next reminder');
  await elsewhere.page.close();
});

test('a new phone never mistakes an unreachable account for an empty one', async ({
  she,
  browser,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.hasSynced();

  const elsewhere = patientAt(await browser.newPage(), she.email);
  let blocked = '"profile"';
  await elsewhere.page.route(/:runQuery/, route =>
    route.request().postData().includes(blocked)
      ? route.abort()
      : route.continue(),
  );
  await elsewhere.page.goto('/');
  await elsewhere.signsIn();
  await elsewhere.sees('Could not open your account');
  blocked = '"sessions"';
  await elsewhere.taps('Retry');
  await elsewhere.sees(
    'Restoring your sessions: 0 so far. The server could not be reached.',
  );
  await expect(elsewhere.text('No sessions yet')).toHaveCount(0);
  blocked = 'nothing';
  await elsewhere.taps('Retry');
  await elsewhere.sees('Last session');
  await elsewhere.page.close();
});

test('she opens the app and trains while every request hangs', async ({
  she,
  page,
}) => {
  await she.joins();
  await page.route(/\/v1\//, () => {});
  await page.reload();
  await she.completes('Self-Test');
  await she.sees('Saved locally');
});

test('Pause asks before it ends a session, and a reload recovers the finished reps', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.starts();
  await she.waits(25);
  await she.taps('Pause');
  await she.sees('Carry on, or end this session?');
  await she.taps('Resume');
  await she.waits(10);
  await she.sees('Rep 3 of 10', 'Correct lift');
  await page.reload();
  await she.sees('saved with its 3 finished reps', '3 of 3 lifts went up');
});

test('a held key lifts the stand-in, and a lower test is told in neutral words', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.taps('Back');
  await she.sets('Strength', 6);
  await she.completes('Self-Test');
  await she.sees('−2°', 'That is about the same');
  await she.taps('Back');
  await she.sets('Still', true);
  await she.starts();
  await she.waits(3);
  await page.keyboard.down('ArrowUp');
  await she.sees(/^6°$/);
});

test('History groups by week and filters', async ({ she }) => {
  await she.joins();
  await she.loadsSampleHistory();
  await she.opens('History');
  await she.sees('This week', 'Week of 30 Dec 2024', 'My plan');
  await she.chooses('Test');
  await expect(she.button(/Self-Test · 3 of 3/)).toHaveCount(12);
  await expect(she.button(/My plan/)).toHaveCount(0);
});

test('a Self-Test that measured no lift is saved, says why, and is no result', async ({
  she,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.comesBackAfter(7);
  await she.sets('Still', true);
  await she.completes('Self-Test');
  await she.sees('measured no clear lift');
  await she.taps('Back');
  await she.reads('Self-Test', 'Due now');
  await she.opens('History');
  await she.sees('A second test starts the trend');
  await expect(she.button(/Self-Test · 3 of 3/)).toHaveCount(2);
});
