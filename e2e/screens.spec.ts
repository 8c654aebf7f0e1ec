import { inspect } from './inspect';
import { test } from './patient';

test.use({ viewport: { width: 320, height: 568 } });

test('signing in and onboarding are accessible on a small phone', async ({
  she,
}) => {
  await inspect(she, 'welcome', 'Steady');
  await she.signsIn();
  await inspect(she, 'sign-in-refused', 'do not match an account');
  await she.sets('Airplane mode', true);
  await she.taps('Retry');
  await she.sees('The server could not be reached');
  await she.sets('Airplane mode', false);
  await she.taps('Forgot your password?', 'Send reset link');
  await inspect(she, 'reset', 'on its way');
  await she.taps('Back', 'Create account', 'Create account');
  await inspect(
    she,
    'sign-up-errors',
    'Enter an email address',
    'at least 8 characters',
    'is stored in your account',
  );
  await she.taps('Back');
  await she.signsUp();
  await she.app.getByRole('switch').click();
  await inspect(she, 'setup', 'Reminder time');
  await she.taps('Continue');
  await inspect(she, 'explanation', 'Steady uses Bluetooth');
  await she.sets('Advertising', false);
  await she.taps('Continue');
  await she.sees('Looking for trainers');
  await she.waits(20);
  await inspect(
    she,
    'none-found',
    'Turn the trainer on and hold it near the phone',
  );
  await she.sets('Advertising', true);
  await she.taps('Rescan');
  await inspect(she, 'found', 'Strong signal');
  await she.sets('Advertising', false);
  await she.taps(/Stand-in trainer/);
  await inspect(she, 'pairing-failed', 'Pairing failed');
  await she.sets('Advertising', true);
  await she.taps('Retry');
  await inspect(she, 'home-empty', 'Connected');
});

test('training is accessible on a small phone', async ({ she }) => {
  await she.joins();
  await she.sets('Deny Bluetooth', true);
  await she.taps('Start Training');
  await inspect(she, 'denied', 'Bluetooth needed to train');
  await she.sets('Bluetooth on', false);
  await she.sets('Deny Bluetooth', false);
  await inspect(she, 'radio-off', 'Bluetooth is off');
  await she.sets('Advertising', false);
  await she.sets('Bluetooth on', true);
  await she.sees('Looking for it nearby');
  await she.waits(21);
  await inspect(she, 'reconnect', 'Could not reach your trainer');
  await she.taps('Try again');
  await she.sets('Battery', 3);
  await she.sets('Advertising', true);
  await inspect(she, 'flat', 'Charge your trainer');
  await she.sets('Battery', 60);
  await she.chooses('Standard');
  await inspect(she, 'ready', 'Insert the trainer');
  await she.taps('Ready', 'End', 'End session');
  await inspect(she, 'nothing-saved', 'Nothing to save');
  await she.taps('OK');
  await she.sets('Bearing down', true);
  await she.starts();
  await she.waits(4);
  await inspect(she, 'bearing-down', '−4.0°');
  await she.waits(4);
  await inspect(she, 'verdict', 'Do not push');
  await she.taps('Pause');
  await inspect(she, 'paused', 'Resume');
  await she.sets('Switched on', false);
  await she.waits(8);
  await inspect(she, 'dropped', 'Try again');
  await she.taps('Discard');
  await inspect(she, 'discard', 'Discard this session?');
  await she.taps('Discard session');
  await she.sees('No sessions yet');
});

test('the tabs are accessible on a small phone', async ({ she, page }) => {
  await she.joins();
  await she.taps(/^Learn the lift/);
  await inspect(she, 'learn', 'Correct lift', 'More materials on the website');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await inspect(she, 'learn-still', '3. Release');
  await she.opens('History');
  await inspect(she, 'history-empty', 'Your sessions will appear here');
  await she.sets('Airplane mode', true);
  await she.loadsSampleHistory();
  await inspect(she, 'history', 'the latest three');
  await she.taps(/My plan/);
  await inspect(she, 'detail', 'Each rep');
  await she.taps('Delete');
  await inspect(she, 'delete', 'Delete this session?');
  await she.taps('Cancel', 'Share');
  await inspect(
    she,
    'share',
    'the latest three',
    'Week by week',
    'probe’s tilt',
  );
  await she.taps('Done', 'Back');
  await she.opens('Home');
  await inspect(
    she,
    'home',
    'Last session',
    /\d+ sessions are only on this phone/,
  );
  await she.opens('Settings');
  await she.sets('Deny notifications', true);
  await she.app.getByRole('switch', { name: 'Daily reminder' }).click();
  await inspect(
    she,
    'settings',
    'Notifications are off',
    'The server could not be reached',
  );
  await she.taps('Delete account', 'Delete everything');
  await inspect(she, 'delete-account', 'may still exist');
  await she.taps('Cancel', 'Sign out');
  await inspect(
    she,
    'sign-out',
    /\d+ sessions are only on this phone.*until you sign in/,
  );
  await she.taps('Cancel', 'Forget device', 'Forget trainer');
  await she.sees('No trainer is paired');
  await she.taps('Sign out', 'Yes, sign out');
  await she.sees('Create account');
});
