import './testing/nativeModules';
import { air } from './testing/fakeBleModule';
import { setTimeout as realSleep } from 'node:timers/promises';
import notifee from '@notifee/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  Animated,
  AppRegistry,
  Linking,
  Platform,
  ScrollView,
  Vibration,
} from 'react-native';
import { items as keychain } from 'react-native-keychain';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { systemClock } from './src/services/system/systemClock';
import { StandInTrainer } from './src/services/trainer/standIn/standInTrainer';
import { WEARER_SCRIPTS } from './src/services/trainer/standIn/wearerScripts';
import {
  newEmail,
  PASSWORD,
  serverDocuments,
  settings,
  uidOf,
} from './testing/emulatorAdmin';
import { installReleaseNetwork } from './testing/releaseNetwork';

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets both simulated time and real requests move on until the words show. */
async function find(words) {
  for (
    let tries = 0;
    tries < 400 && screen.queryAllByText(words).length === 0;
    tries++
  ) {
    await act(() => realSleep(40));
    await pass(50);
  }
  return screen.getAllByText(words).at(-1);
}

async function tap(...labels) {
  for (const label of labels) {
    const target = await find(label);
    await act(async () => fireEvent.press(target));
  }
}

/** The names of the components that React renders meanwhile. */
async function rendersDuring(ms) {
  const jsx = ['jsx', 'jsxs'].map(name =>
    jest.spyOn(require('react/jsx-runtime'), name),
  );
  for (let frame = 0; frame < ms / 50; frame++) await pass(50);
  const names = jsx.flatMap(spy =>
    spy.mock.calls.map(([type]) => type.name ?? type.type?.name),
  );
  jsx.forEach(spy => spy.mockRestore());
  return names;
}

test(`a release signs up, pairs over ble-plx, trains, syncs and deletes the account as ${Platform.OS}`, async () => {
  expect(Platform.OS).toBe(global.PLATFORM_UNDER_TEST);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const network = installReleaseNetwork();
  Object.assign(require('react-native-config'), {
    FIREBASE_API_KEY: 'key',
    FIREBASE_PROJECT_ID: settings.projectId,
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
  });
  const trainer = new StandInTrainer(systemClock);
  trainer.wearer.settings = WEARER_SCRIPTS.lifelike(7);
  air.reset(systemClock, [trainer]);
  // She follows the vibrations alone: one buzz is Lift.
  const oneBuzz = Platform.select({ ios: '0', android: '0,400' });
  Vibration.vibrate.mockImplementation(pattern =>
    trainer.follow({ cue: String(pattern) === oneBuzz ? 'lift' : 'relax' }),
  );

  const registered = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const Root = registered.mock.lastCall[1]();
  render(<Root />);

  const email = newEmail();
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  expect(screen.queryByText('Website')).toBeNull();
  await tap('Sign in', 'Forgot your password?');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await tap('Send reset link');
  await find(/on its way/);
  fireEvent.press(screen.getByLabelText('Back'));
  await tap('Create account');
  for (const [label, text] of Object.entries({
    Email: email,
    'Confirm email': email,
    Password: PASSWORD,
  })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await tap('Create account', 'Daily reminder', 'Reminder time');
  if (Platform.OS === 'ios') {
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'confirm',
      new Date(2027, 0, 1, 20, 15),
    );
  }
  await find('20:15');
  await tap('Continue', 'Stand-in trainer', 'Self-Test', 'Ready');
  expect([...keychain.values()]).toMatchObject([
    {
      password: expect.stringContaining('refreshToken'),
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  ]);
  expect(
    notifee.createTriggerNotification.mock.calls.map(
      ([{ body }, { timestamp }]) => [body, new Date(timestamp).getHours()],
    ),
  ).toEqual(Array(30).fill(['Time for your session', 20]));
  expect(notifee.createTriggerNotification.mock.lastCall[0].ios.sound).toBe(
    'default',
  );
  expect(notifee.createChannel.mock.lastCall[0].sound).toBe('default');
  expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  for (const picture of screen.getAllByRole('img')) {
    fireEvent(picture, 'layout', {
      nativeEvent: { layout: { width: 350, height: 200 } },
    });
  }
  await find('Hold');
  // Start just after the countdown has changed, which does render.
  while (!(await rendersDuring(50)).includes('CueBanner'));
  const moves = jest.spyOn(Animated.Value.prototype, 'setValue');
  const rendered = await rendersDuring(900);
  // 18 frames move the gauge. Only the line's ink is repainted, at its own slow pace.
  expect(moves.mock.calls.length).toBeGreaterThanOrEqual(12);
  expect([1, 2]).toContain(
    rendered.filter(name => name === 'ChartLine').length,
  );
  const restOfScreen = [
    'LiveLayout',
    'GaugeFill',
    'TranslateView',
    'RepCounter',
    'CueBanner',
    'RepBadge',
    'HStack',
    'Button',
    'MeasuredView',
  ];
  expect(rendered.filter(name => restOfScreen.includes(name))).toEqual([]);
  expect(await rendersDuring(200)).toContain('CueBanner');

  await pass(40_000);
  await find('Synced');
  expect(await serverDocuments(await uidOf(email), 'sessions')).toMatchObject([
    { repsDone: 3, correctPct: 100 },
  ]);
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
  expect(
    screen.UNSAFE_getAllByType(ScrollView).at(-1).props
      .automaticallyAdjustKeyboardInsets,
  ).toBe(Platform.OS === 'ios');

  fireEvent.press(screen.getByLabelText('Back'));
  await tap('Learn', 'Settings', 'History');
  fireEvent(await find('3 of 3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await tap('Delete session');
  expect(await find('Your sessions will appear here')).toBeOnTheScreen();

  await tap('Settings', 'Delete account', 'Delete everything');
  await find(/have been deleted|nothing was removed/);
  expect([network.unknown, await uidOf(email)]).toEqual([[], undefined]);
  for (const call of [
    'accounts:signUp',
    'accounts:sendOobCode',
    'v1/token',
    ':commit',
    ':runQuery',
    '/deleteAccount',
  ]) {
    expect(network.answered).toContainEqual(expect.stringContaining(call));
  }
}, 240_000);
