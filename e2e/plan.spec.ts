import { expect } from '@playwright/test';
import { inspect } from './inspect';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

test('a week of eight 3 s holds, three times a day, ends with 21 of 21 and the offer of a longer hold', async ({
  she,
}) => {
  test.slow();
  await she.sets('Strength', 6);
  await she.joins();
  await she.taps('Start Training', 'Set a plan');
  await she.steps({
    Holds: -2,
    'Each hold': -2,
    'Rest between': -6,
    'Sessions a day': 2,
    'Build the hold up to': 1,
  });
  await she.taps('Save plan');
  await she.sees('Edit plan');
  await she.taps('Back');
  for (let day = 0; day < 7; day++) {
    if (day > 0) await she.comesBackAfter(1);
    for (let done = 0; done < 3; done++) {
      await she.sees('Week 1 of 12', `${done} of 3`);
      await she.completes('Start Training', 60);
      await expect(
        she.app.getByRole('cell', { name: 'Correct lift' }),
      ).toHaveCount(8);
      await expect(she.button('Make them 4 s')).toHaveCount(day < 4 ? 0 : 1);
      if (day === 6 && done === 2) await she.taps('Make them 4 s');
      await she.taps('Done');
    }
  }
  await she.opens('History');
  await she.taps('Share');
  await inspect(
    she,
    'share',
    '21 of 21',
    '8 holds of 4 s, lying down, 3 times a day.',
    '7 of 7 days',
  );
});

test('she sets a plan with fast lifts at setup, has a reminder for each session, and can remove it', async ({
  she,
}) => {
  await she.signsUp();
  await she.taps(/^My plan/);
  await she.steps({
    Holds: -8,
    'Fast lifts': 3,
    'Sessions a day': 1,
    Weeks: -11,
  });
  await she.chooses('Sitting');
  await inspect(
    she,
    'plan',
    '2 holds of 5 s, then 3 fast lifts, sitting, twice a day. About 1 minute.',
  );
  await she.taps('Save plan');
  await she.app.getByRole('switch').click();
  await she.taps('Continue');
  await she.allowsBluetooth();
  await she.taps(/Stand-in trainer/, 'Start Training');
  await inspect(she, 'ready', /sit upright/i);
  await she.taps('Ready');
  await she.waits(36);
  await inspect(she, 'fast', /Fast lift \d of 3/);
  await she.waits(12);
  await inspect(she, 'detail', '3 of 3 lifted, 3 let go');
  await she.taps('Done');

  await she.opens('Settings');
  await she.taps(/^Remove 09:00/);
  await she.reads('Reminder time', '19:00');
  await she.reads('Next reminder', 'Wed 8 Jan, 19:00');
  await she.comesBackAfter(7);
  await she.sees('Ask your prescriber for a review');
  await she.opens('Settings');
  await she.taps(/^My plan/, 'Remove plan', 'Yes, remove it');
  await she.opens('Home');
  await she.taps('Start Training');
  await expect(she.app.getByRole('radio', { checked: true })).toHaveText([
    'Quick',
    'Sitting',
  ]);
});

test('a test is compared only with tests in its own position, and keeps her last one', async ({
  she,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.sets('Strength', 4);
  await she.taps('Done', 'Self-Test');
  await she.chooses('Standing');
  await she.taps('Ready');
  await she.waits(43);
  await she.sees('your first test standing');
  await she.taps('Done', 'Self-Test');
  await expect(she.app.getByRole('radio', { checked: true })).toHaveText([
    'Standing',
  ]);
});
