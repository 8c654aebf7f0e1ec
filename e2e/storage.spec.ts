import { expect } from '@playwright/test';
import { inspect } from './inspect';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

test('storage that will not open offers Retry, and the failure is on record', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  await she.sets('Storage unreadable', true);
  await page.reload();
  await inspect(
    she,
    'unopened',
    'Could not open your account',
    'did not answer',
  );
  await she.sets('Storage unreadable', false);
  await she.taps('Retry');
  await she.sees('Last session');
  await she.opens('Settings');
  await she.taps('Technical details');
  await she.text('storage.open').scrollIntoViewIfNeeded();
  await inspect(she, 'technical-details', 'storage.open');
});

test('a session that does not fit waits behind "Not saved yet" until Retry stores it', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.sets('Storage full', true);
  await she.starts('Self-Test');
  await she.waits(43);
  await she.taps('Retry');
  await inspect(she, 'not-saved', 'Not saved yet', 'The storage is full.');
  await she.sets('Storage full', false);
  await she.taps('Retry');
  await she.sees('Each rep');
  await page.reload();
  await she.sees('3 of 3 lifts went up');
});

test('a phone that gives no time zone shows the crash screen', async ({
  she,
  page,
}) => {
  await page.addInitScript(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => ({
      locale: 'en-GB',
      timeZone: 'Nowhere',
    });
  });
  await page.reload();
  await inspect(she, 'crash', 'Something went wrong', 'time zone');
});

test('a note never goes back to earlier text while it is being stored', async ({
  she,
}) => {
  await she.joins();
  await she.completes('Self-Test');
  const note = 'Easier today, but tired by the end.';
  // React writes each text that it shows into the field's own child, too.
  const shown = await she.field('Notes').evaluateHandle(field => {
    const lengths = [];
    new MutationObserver(() => lengths.push(field.value.length)).observe(
      field,
      {
        childList: true,
        characterData: true,
        subtree: true,
      },
    );
    return lengths;
  });
  await she.field('Notes').pressSequentially(note, { delay: 40 });
  await expect(she.field('Notes')).toHaveValue(note);
  const lengths = await shown.jsonValue();
  expect([lengths.at(-1), lengths]).toEqual([
    note.length,
    lengths.toSorted((a, b) => a - b),
  ]);
});
