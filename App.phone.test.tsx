import './testing/nativeModules';
import { air } from './testing/fakeBleModule';
import { setTimeout as realSleep } from 'node:timers/promises';
import notifee from '@notifee/react-native';
// The tests are steps of one journey, so the app stays mounted between them.
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { files } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  Animated,
  AppRegistry,
  Linking,
  Platform,
  ScrollView,
  Vibration,
} from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { items as keychain } from 'react-native-keychain';
import { checkMultiple } from 'react-native-permissions';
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

/** Lets both simulated time and real requests move on. */
async function until(isSo) {
  for (let tries = 0; tries < 400 && !isSo(); tries++) {
    await act(() => realSleep(40));
    await pass(50);
  }
}

async function find(words) {
  await until(() => screen.queryAllByText(words).length > 0);
  return screen.getAllByText(words).at(-1);
}

async function tap(...labels) {
  for (const label of labels) {
    const target = await find(label);
    await act(async () => fireEvent.press(target));
  }
}

/** How many elements React makes meanwhile. Any render makes at least one. */
async function elementsMadeDuring(ms) {
  const spies = ['jsx', 'jsxs'].map(name =>
    jest.spyOn(require('react/jsx-runtime'), name),
  );
  await pass(ms);
  const count = spies.flatMap(spy => spy.mock.calls).length;
  spies.forEach(spy => spy.mockRestore());
  return count;
}

const PDF = 'file:///cache/Print/Summary.pdf';
const email = newEmail();
let network;

beforeAll(() => {
  expect(Platform.OS).toBe(global.PLATFORM_UNDER_TEST);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  // Real replies arrive between the tests too, where no `act` can wrap them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  network = installReleaseNetwork();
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

  checkMultiple.mockResolvedValueOnce({ bluetooth: 'denied' });

  files.set(PDF, 'from the last launch');

  const registered = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const Root = registered.mock.lastCall[1]();
  render(<Root />);
}, 240_000);

test('launch removes a PDF that was left behind', async () => {
  await find('Create account');
  expect(files.size).toBe(0);
});

test('Welcome links to the pages that the publisher has named', async () => {
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  expect(screen.queryByText('Website')).toBeNull();
});

test('she asks for a reset link', async () => {
  await tap('Sign in', 'Forgot your password?');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await tap('Send reset link');
  await find(/on its way/);
  expect(network.answered).toContainEqual(
    expect.stringContaining('accounts:sendOobCode'),
  );
  fireEvent.press(screen.getByLabelText('Back'));
});

test('Create account says where her data goes, and keeps her token in the keychain', async () => {
  await tap('Create account');
  await find(/stored in your account/);
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledTimes(2);
  for (const [label, text] of Object.entries({
    Email: email,
    'Confirm email': email,
    Password: PASSWORD,
  })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await tap('Create account');
  await find('Make it yours');
  expect([...keychain.values()]).toMatchObject([
    {
      password: expect.stringContaining('refreshToken'),
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  ]);
});

test('she picks a reminder time, and it is scheduled with a sound', async () => {
  await tap('Daily reminder', 'Reminder time');
  if (Platform.OS === 'ios') {
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'confirm',
      new Date('2027-01-01T20:15Z'),
    );
  }
  await find('20:15');
  await tap('Continue');
  await find('Steady uses Bluetooth');
  expect(
    notifee.createTriggerNotification.mock.calls.map(
      ([{ body }, { timestamp }]) => [body, new Date(timestamp).getHours()],
    ),
  ).toEqual(Array(30).fill(['Time for your session', 20]));
  expect(notifee.createTriggerNotification.mock.lastCall[0].ios.sound).toBe(
    'default',
  );
  // Her earlier times may have filled all 48 places.
  expect(notifee.cancelTriggerNotifications.mock.lastCall[0]).toEqual(
    Array.from({ length: 18 }, (_, i) => `reminder-${30 + i}`),
  );
  expect(notifee.createChannel.mock.lastCall[0].sound).toBe('default');
});

test("she pairs over ble-plx, and on iOS cannot put the system's prompt off", async () => {
  expect(screen.queryAllByText('Pair later')).toHaveLength(
    Platform.OS === 'ios' ? 0 : 1,
  );
  await tap('Continue');
  await find('Pair later');
  await tap('Stand-in trainer');
  await find(/Connected/);
});

test('a frame moves the gauge, and renders nothing', async () => {
  await tap('Self-Test', 'Ready');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  for (const picture of screen.getAllByRole('img')) {
    fireEvent(picture, 'layout', {
      nativeEvent: { layout: { width: 350, height: 200 } },
    });
  }
  await find('Hold');
  const moves = jest.spyOn(Animated.Value.prototype, 'setValue');
  const frames = [];
  while (frames.length < 40) {
    moves.mockClear();
    const rendered = (await elementsMadeDuring(50)) > 0;
    frames.push({ rendered, moved: moves.mock.calls.length > 0 });
  }
  expect(
    frames.filter(({ moved, rendered }) => moved && !rendered).length,
  ).toBeGreaterThanOrEqual(6);
  // In each second the line is repainted twice, and the countdown changes once.
  expect([4, 5, 6]).toContain(frames.filter(({ rendered }) => rendered).length);
});

test('her session is scored and synced, and takes a note above the keyboard', async () => {
  await pass(40_000);
  await find('Each rep');
  await until(() => !screen.queryByText('Saved locally'));
  expect(await serverDocuments(await uidOf(email), 'sessions')).toMatchObject([
    { repsDone: 3, correctPct: 100 },
  ]);
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(screen.getByLabelText('Notes').props.scrollEnabled).toBe(false);
  expect(
    screen.UNSAFE_getAllByType(ScrollView).at(-1).props
      .automaticallyAdjustKeyboardInsets,
  ).toBe(Platform.OS === 'ios');
});

test('Save as PDF hands a neutrally named file to the share sheet', async () => {
  await tap('Share', 'Save as PDF', 'Make the PDF');
  expect([shareAsync.mock.lastCall[0], ...files]).toEqual([
    PDF,
    [PDF, expect.stringContaining('Self-Test peak')],
  ]);
  fireEvent.press(screen.getByLabelText('Back'));
  await tap('Done');
});

test('a swipe asks whether to delete, unless it is short or the system takes it over', async () => {
  fireEvent.press(screen.getByLabelText('Back'));
  await tap('Learn', 'Settings', 'History');
  await find(/3 of 3 reps/);
  const asksAfter = async (translationX, state) => {
    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
    await act(async () =>
      fireGestureHandler(gesture, [
        { state: State.ACTIVE },
        { state, translationX },
      ]),
    );
    return screen.queryByText('Delete this session?') !== null;
  };
  expect([
    await asksAfter(-30, State.END),
    await asksAfter(-120, State.CANCELLED),
    await asksAfter(-120, State.END),
  ]).toEqual([false, false, true]);
  await tap('Cancel');
});

test('a screen reader can delete a session', async () => {
  fireEvent(await find(/3 of 3 reps/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await tap('Delete session');
  await find('Your sessions will appear here');
  expect(screen.queryByText(/3 of 3/)).toBeNull();
});

test('Delete account works, and every request went to a production address', async () => {
  await tap('Settings', 'Delete account', 'Delete everything');
  await find(/have been deleted/);
  expect([network.unknown, await uidOf(email), files.size]).toEqual([
    [],
    undefined,
    0,
  ]);
  for (const call of [
    'accounts:signUp',
    'v1/token',
    ':commit',
    ':runQuery',
    '/deleteAccount',
  ]) {
    expect(network.answered).toContainEqual(expect.stringContaining(call));
  }
});
