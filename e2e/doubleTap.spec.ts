import { expect } from '@playwright/test';
import { test } from './patient';

/** Runs in the page. Notes each control that a click reaches. */
function recordPresses() {
  window.pressed = [];
  document.addEventListener(
    'click',
    ({ target }) => {
      const control = target.closest(
        'button, input, textarea, [role=tab], [role=radio], [role=switch]',
      );
      if (control) {
        window.pressed.push(control.ariaLabel ?? control.textContent);
      }
    },
    true,
  );
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width} wide, a double tap on whatever opens a sheet or a screen presses one control`, async ({
    she,
    page,
  }) => {
    async function doubleTaps(name, outcome) {
      const target = she.button(name).last();
      await target.click({ trial: true });
      // In a narrow window, the page itself scrolls down to the panel.
      await page.evaluate('scrollTo(0, 0)');
      const box = await target.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await page.evaluate('pressed.length = 0');
      await she.withClockPaused(async () => {
        await page.mouse.click(x, y);
        await she.waits(0.4);
        await page.mouse.click(x + 6, y - 6);
      });
      expect(await page.evaluate('pressed'), String(name)).toHaveLength(1);
      await she.sees(outcome);
    }

    await page.setViewportSize(viewport);
    await page.evaluate(recordPresses);
    await doubleTaps('Sign in', 'Welcome back');
    await doubleTaps('Forgot your password?', 'Reset your password');
    await doubleTaps('Back', 'A few quiet minutes');
    await doubleTaps('Create account', 'Create your account');
    await she.taps('Back');
    await she.signsUp();
    await she.app.getByRole('switch').click();
    await doubleTaps(/Reminder time/, 'Confirm');
    await doubleTaps('Confirm', 'Make it yours');
    await doubleTaps('Continue', 'Steady uses Bluetooth');
    await doubleTaps('Continue', 'Tap your trainer');
    await doubleTaps('Pair later', 'No trainer paired');
    await doubleTaps('Self-Test', 'Pair your trainer first');
    await she.taps('Back');
    await doubleTaps('Start Training', 'Pair your trainer first');
    await doubleTaps('Pair trainer', 'Tap your trainer');
    await doubleTaps(/Stand-in trainer/, 'Set a plan');
    await she.sets('Switched on', false);
    await she.waits(8);
    await doubleTaps('Pair another trainer', 'Looking for trainers');
    await she.taps('Back');
    await doubleTaps('Not now', 'This week');
    await she.sets('Switched on', true);
    await she.taps('Start Training');
    await doubleTaps('Ready', 'Rep 1 of 10');
    await she.waits(10);
    await doubleTaps('Pause', 'Carry on, or end this session?');
    await doubleTaps('Resume', 'Keep still');
    await she.taps('Pause');
    await she.sets('Switched on', false);
    await she.waits(8);
    await doubleTaps('Discard', 'Discard this session?');
    await doubleTaps('Cancel', '1 rep finished');
    await she.sets('Switched on', true);
    await she.taps('Resume');
    await doubleTaps('End', 'End this session?');
    await doubleTaps('End session', 'Each rep');
    await doubleTaps('Done', 'Last session');
    await doubleTaps(/Last session/, 'Each rep');
    await doubleTaps('Delete', 'Delete this session?');
    await doubleTaps('Cancel', 'Each rep');
    await doubleTaps('Share', 'Progress summary');
    await doubleTaps('Done', 'Each rep');
    await she.taps('Back');
    await she.opens('History');
    await doubleTaps('Share', 'Progress summary');
    await doubleTaps('Done', 'Your progress');
    await doubleTaps(/Quick · /, 'Each rep');
    await doubleTaps('Back', 'Your progress');
    await she.opens('Settings');
    for (const [name, question] of [
      ['Forget device', 'Forget this trainer?'],
      ['Sign out', 'Sign out?'],
      ['Delete account', 'Delete your account?'],
    ]) {
      await doubleTaps(name, question);
      await doubleTaps('Cancel', 'Technical details');
    }
  });
}

test('a sheet that rises by itself ignores a tap that was already on its way', async ({
  she,
  page,
}) => {
  await she.joins();
  await she.starts();
  await she.waits(10);
  await she.withClockPaused(async () => {
    await she.panel.getByText('Stop for 10 s').click();
    await she.waits(5.2);
    const box = await she.button('Save as aborted').boundingBox();
    await page.mouse.click(box.x + 40, box.y + 20);
    await she.waits(1);
  });
  await she.taps('Save as aborted');
  await she.sees('Ended early');
});
