import { expect } from '@playwright/test';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

test('Share View opens with her first test and her latest, even if the first is outside the range', async ({
  she,
}) => {
  await she.joins();
  for (const [daysLater, deg] of [
    [0, 3],
    [90, 7],
  ]) {
    await she.comesBackAfter(daysLater);
    await she.sets('Strength', deg);
    await she.completes('Self-Test');
  }
  await she.taps('Share');
  await she.sees('3° to 7°', '+4°, higher', 'for 80% of the hold.');
  await expect(she.text('A second test')).toHaveCount(0);
  await expect(she.text('Days 0 of 7')).toHaveCount(11);
});

test('Home counts a test and a part apart, History marks a note, and the delete sheet names its session', async ({
  she,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.field('Notes').fill('Easier');
  await she.taps('Delete');
  await she.sees(/^Self-Test, Wed 8 Jan, 09:0\d\. It will/);
  await she.taps('Cancel', 'Done');
  await she.starts();
  await she.waits(10);
  await she.taps('End', 'End session', 'Done');
  await she.sees('1 session · 1 test', '1 done in part');
  await expect(
    she.app.getByRole('img', { name: /Wednesday/ }),
  ).toHaveAccessibleName('Wednesday, 0 sessions completed');
  await she.opens('History');
  await expect(she.button(/Note$/)).toContainText('Self-Test');
});

test('a curve numbers its reps, and no two labels touch', async ({ she }) => {
  await she.sets('Strength', 20);
  await she.joins();
  await she.taps('Start Training');
  await she.chooses('Standard');
  await she.taps('Ready');
  await she.waits(304);
  const labels = she.field('Curve of the whole session').locator('text');
  await expect(labels).toContainText(['1', '19', '24°', '−3°']);
  const boxes = await labels.evaluateAll(all =>
    all.map(label => label.getBoundingClientRect().toJSON()),
  );
  const touch = (p, q) =>
    p !== q &&
    p.left < q.right &&
    q.left < p.right &&
    p.top < q.bottom &&
    q.top < p.bottom;
  expect(boxes.filter(box => boxes.some(other => touch(box, other)))).toEqual(
    [],
  );
});

test('she changes and clears her nickname, and the reminder keeps its time while off', async ({
  she,
  page,
}) => {
  const reminder = she.app.getByRole('switch', { name: 'Daily reminder' });
  await she.signsUp();
  await she.taps('Sign out');
  await she.signsIn();
  await she.taps('Continue', 'Pair later');
  await she.opens('Settings');
  await she.field('Nickname').pressSequentially('Wilhelmina '.repeat(4));
  await reminder.click();
  await she.taps(/Reminder time/);
  await she.field('Time of day').fill('20:30');
  await she.taps('Confirm');
  await reminder.click();
  await expect(reminder).not.toBeChecked();

  await page.reload();
  await she.sees('Hello, Wilhelmina Wilhelmina');
  const [button, tabs] = [
    await she.button('Start Training').boundingBox(),
    await she.app.getByRole('tablist').boundingBox(),
  ];
  expect(button.y + button.height).toBeLessThan(tabs.y);
  await she.opens('Settings');
  await reminder.click();
  await she.reads('Reminder time', '20:30');
  await she.field('Nickname').clear();
  await expect
    .poll(() => she.onServer('profile'))
    .toMatchObject([{ nickname: null }]);
});

test('Share View says beside adherence that nothing was measured, and gives a hold out of its length', async ({
  she,
}) => {
  await she.joins();
  await she.completes();
  await she.comesBackAfter(1);
  await she.sets('Still', true);
  await she.completes();
  await she.taps('Share');
  await she.sees(
    /^100%$/,
    'No lift was measured in 1 of the 2 completed sessions',
    '5 of 5 s',
  );
});

test.describe('in America', () => {
  test.use({ locale: 'en-US' });

  test('dates and times are in her own form', async ({ she }) => {
    await she.joins();
    await she.opens('Settings');
    await she.app.getByRole('switch', { name: 'Daily reminder' }).click();
    await she.reads('Next reminder', 'Thu, Jan 9, 9:00 am');
  });
});

test('a short swipe neither opens nor deletes a session, and a tap still opens it', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.taps('Back');
  await she.opens('History');
  await she.hasSynced();
  const { x, y } = await she.button(/3 of 3/).boundingBox();
  await page.mouse.move(x + 280, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 240, y + 40, { steps: 8 });
  await she.sees(/^Delete$/);
  await page.mouse.up();
  await expect(she.text(/Delete/)).toHaveCount(0);
  await expect(she.text('Each rep')).toHaveCount(0);
  await she.taps(/3 of 3/);
  await she.sees('Each rep');
});
