import { expect } from '@playwright/test';
import { inspect } from './inspect';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

test('her trainer comes back by itself, and a session left paused ends and says so', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.starts();
  await she.waits(10);
  await she.sets('A stranger’s trainer nearby', true);
  await she.sets('Switched on', false);
  await she.waits(30);
  await inspect(she, 'listening', 'still listening');
  await she.sets('Switched on', true);
  await inspect(she, 'back', 'Your trainer is back');
  await she.taps('Resume');
  await she.sets('Patchy signal', true);
  await she.waits(150);
  await she.sees('Move the phone closer');
  await she.sets('Switched on', false);
  await she.waits(10);
  await page.clock.fastForward('30:00');
  await inspect(she, 'abandoned', 'ended after 30 minutes paused');
});

test('a replaced trainer is paired from the reconnect sheet, and Home shows a low battery', async ({
  she,
}) => {
  await she.joins();
  await she.sets('Battery', 14);
  await she.sees('battery low, 14%');
  await she.sets('Battery', 2);
  await inspect(she, 'too-low', 'battery too low, 2%');
  await she.sets('Switched on', false);
  await she.sets('A stranger’s trainer nearby', true);
  await she.waits(10);
  await she.sees('at 2% when last heard. It may need charging');
  await she.taps('Start Training');
  await inspect(she, 'silent', 'may need charging');
  await she.taps(
    'Pair another trainer',
    /Another trainer/,
    'Ready',
    'End',
    'End session',
    'OK',
  );
  await expect
    .poll(async () =>
      (await she.onServer('devices'))
        .map(({ state, lastBattery }) => `${state} ${lastBattery}`)
        .sort(),
    )
    .toEqual(['forgotten 2', 'paired 55']);
});
