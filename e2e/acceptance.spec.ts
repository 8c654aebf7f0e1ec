import { expect } from '@playwright/test';
import { test } from './patient';

test('acceptance 1: a new account has an empty history and a test due', async ({
  she,
}) => {
  await she.joins({ pairs: false });
  await she.opens('History');
  await she.sees('Your sessions will appear here');
  await she.opens('Home');
  await she.sees('No sessions yet – start your first');
  await she.reads('Self-Test', 'Due now');
});

test('acceptance 2: Bluetooth denied shows the settings card and starts no scan', async ({
  she,
}) => {
  await she.sets('Deny Bluetooth', true);
  await she.joins({ pairs: false });
  await she.taps('Start Training');
  await she.sees('Bluetooth needed to train', 'Open settings');
  await she.waits(30);
  await expect(she.panel).toContainText('Scans started: 0');

  await she.sets('Deny Bluetooth', false);
  await she.taps('Continue', 'Pair trainer', /Stand-in trainer/, 'Ready');
  await expect(she.panel).toContainText('Scans started: 1');
});

test('acceptance 3: pairing stores the device, and Settings shows firmware and battery', async ({
  she,
  page,
}) => {
  await she.sets('Battery', 72);
  await she.joins();
  await page.reload();
  await she.opens('Settings');
  await she.reads('Firmware', '1.0.0');
  await she.reads('Battery', '72%');
  await expect
    .poll(() => she.onServer('devices'))
    .toMatchObject([
      { serial: 'STAND-IN-1', state: 'paired', lastBattery: 72 },
    ]);
});

test('acceptance 4: ten 8° lifts move the gauge and are saved as 100% correct', async ({
  she,
  page,
}) => {
  const levelTop = async () =>
    (await page.getByTestId('gauge-level').boundingBox()).y;
  await she.joins();
  await she.starts();
  const label = await she.text('Target 5°').boundingBox();
  const target = label.y + label.height;
  await she.waits(3.5);
  await she.sees(/^8°$/);
  expect(await levelTop()).toBeLessThan(target);
  await she.waits(6);
  await she.sees('Relax', 'Correct lift', '8°, held 5 s');
  expect(await levelTop()).toBeGreaterThan(target);

  await she.waits(145);
  await expect(she.app.getByRole('cell', { name: 'Correct lift' })).toHaveCount(
    10,
  );
  await page.reload();
  await she.taps(/Last session/);
  await she.reads('Reps', '10/10');
  await she.reads('Correct', '100%');
  await expect
    .poll(() => she.onServer('sessions'))
    .toMatchObject([{ correctPct: 100, status: 'completed' }]);
});

test('acceptance 5: −4° during Lift is flagged as bearing down', async ({
  she,
}) => {
  await she.sets('Bearing down', true);
  await she.joins();
  await she.starts();
  await she.waits(9.5);
  await she.sees('Do not push');
  await she.taps('End', 'End session');
  await expect(she.app.getByRole('cell')).toHaveText([
    '1',
    '0°',
    '0 s',
    'Bearing down',
  ]);
});

test('acceptance 6: a 10 s stop pauses, retries 3 times, and saves the partial reps', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.starts();
  await she.waits(24.5);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await she.waits(0.5);
  await she.panel.getByText('Stop for 10 s').click();
  await she.waits(4.5);
  await she.sees('No signal');
  await expect(page.getByTestId('cue')).not.toHaveText('Paused');
  for (const attempt of [1, 2, 3]) {
    await she.waits(1);
    await she.sees(
      'Paused',
      `Attempt ${attempt} of 3`,
      'Save as aborted',
      'Discard',
    );
  }
  await she.waits(1);
  await she.sees('Could not reach your trainer', 'Try again');
  await expect(she.panel).toContainText('Connections refused: 3');
  await page.clock.resume();
  await she.taps('Save as aborted');
  await she.sees('Ended early');
  await expect(she.app.getByRole('cell', { name: 'Correct lift' })).toHaveCount(
    2,
  );
  await expect
    .poll(() => she.onServer('sessions'))
    .toMatchObject([{ repsDone: 2, status: 'aborted' }]);
});

test('acceptance 7: an offline session is listed as local, and syncs within a minute', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.sets('Airplane mode', true);
  await page.reload();
  await she.completes();
  await she.taps('Back');
  await she.opens('History');
  // Far enough into the backoff that only the returning network can be the trigger.
  await she.waits(200);
  await she.sees('Saved locally');
  expect(await she.onServer('sessions')).toEqual([]);
  await she.sets('Airplane mode', false);
  await she.hasSynced();
  expect(await she.onServer('sessions')).toHaveLength(1);
});

test('acceptance 8: tests of 6° and 9° show +3° and a rising chart', async ({
  she,
}) => {
  await she.joins();
  for (const deg of [6, 9]) {
    await she.comesBackAfter(7);
    await she.reads('Self-Test', 'Due now');
    await she.sets('Strength', deg);
    await she.completes('Self-Test');
  }
  await she.sees(/^\+3°$/);
  await she.taps('Back');
  await she.reads('Self-Test', 'In 7 days');
  await she.opens('History');
  const chart = she.app.getByRole('img', { name: '2 results, from 6° to 9°' });
  const line = await chart.locator('path[d*=L]').getAttribute('d');
  const [firstX, firstY, latestX, latestY] = line.match(/\d+/g).map(Number);
  expect([latestX > firstX + 100, latestY < firstY - 20]).toEqual([true, true]);
  await she.taps(/Peak 9°/);
  await she.sees(/^\+3°$/);
});

test('acceptance 9: swiping and confirming deletes here and on the server', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.taps('Back');
  await she.opens('History');
  await she.hasSynced();
  const row = await she.button(/3 of 3/).boundingBox();
  await page.mouse.move(row.x + 280, row.y + 40);
  await page.mouse.down();
  await page.mouse.move(row.x + 100, row.y + 40, { steps: 12 });
  await page.mouse.up();
  await she.taps('Delete session');
  await she.sees('Your sessions will appear here');
  await expect
    .poll(async () =>
      (await she.onServer('sessions')).map(({ deleted, samples, reps }) => ({
        deleted,
        samples,
        reps,
      })),
    )
    .toEqual([{ deleted: true }]);
  await page.reload();
  await she.sees('No sessions yet');
});

test('acceptance 10: Share View counts 5 sessions and adherence, and edits nothing', async ({
  she,
}) => {
  await she.joins();
  // The first falls one day outside the twelve weeks; two of the rest share a day.
  for (const daysLater of [0, 1, 20, 0, 40, 23]) {
    await she.comesBackAfter(daysLater);
    await she.completes('Self-Test');
  }
  await she.field('Notes').fill('private');
  await she.taps('Share');
  await she.reads('Sessions completed', '5');
  await she.reads('Adherence over all 12 weeks', '5%');
  await she.sees('4 of 84 days', 'None ended early');
  await expect(she.text('Self-Test · 3 of 3 reps')).toHaveCount(5);
  await expect(she.app.getByRole('button')).toHaveText(['Save as PDF', 'Done']);
  await expect(
    she.app
      .getByRole('textbox')
      .or(she.text(/private|leak|check-in/i))
      .or(she.app.getByRole('tab')),
  ).toHaveCount(0);
  await she.chooses('26 weeks');
  await she.sees('5 of 182 days', /^3%$/, '5 of 85 days', /^6%$/);
  await she.taps('Done');
  await she.sees('Each rep');
  await expect(she.field('Notes')).toHaveCount(0);
  await she.taps('Show my notes');
  await expect(she.field('Notes')).toHaveValue('private');
});

test('acceptance 11: a battery of 4% blocks the session with a charge message', async ({
  she,
}) => {
  await she.joins();
  for (const kind of ['Start Training', 'Self-Test']) {
    await she.sets('Battery', 4);
    await she.taps(kind);
    await she.sees('Charge your trainer', 'at 4%');
    await expect(she.button('Ready')).toHaveCount(0);
    await she.sets('Battery', 14);
    await she.sees('Battery low: 14%', /^Ready$/);
    await she.taps('Back');
  }
});
