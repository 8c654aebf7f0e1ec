import { expect } from '@playwright/test';
import { inspect } from './inspect';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

const LEAKS = 'Leaks in the last 7 days';

test('she checks in each week, Home shows no answer, and she can edit, delete and switch it off', async ({
  she,
}) => {
  await she.joins();
  await she.taps(/^Weekly check-in/);
  await she.field(LEAKS).fill('120');
  await she.chooses('Yes');
  await inspect(she, 'check-in', 'from 0 to 99', 'tell your prescriber');
  await she.field(LEAKS).fill('12');
  await she.taps('Save check-in');
  await expect(she.button(/^Weekly check-in/)).toHaveAccessibleName(
    'Weekly check-in In 7 days',
  );

  await she.comesBackAfter(7);
  await she.taps(/^Weekly check-in Due now/);
  await she.field(LEAKS).fill('5');
  await she.taps('Save check-in');
  await she.opens('History');
  await inspect(
    she,
    'history',
    'From 12 to 5',
    'Your sessions will appear here',
  );
  await she.taps('Check-ins', /5 leaks$/);
  await she.field(LEAKS).fill('0');
  await she.taps(
    'Save check-in',
    /12 leaks, pain or heaviness$/,
    'Delete',
    'Delete check-in',
  );
  await expect
    .poll(async () =>
      (await she.onServer('checkIns')).filter(({ deleted }) => !deleted),
    )
    .toMatchObject([{ leaks: 0, pads: null, discomfort: null }]);

  await she.taps('Back');
  await she.opens('Settings');
  await she.app.getByRole('switch', { name: 'Weekly check-in' }).click();
  await she.opens('Home');
  await expect(she.text('check-in')).toHaveCount(0);
});
