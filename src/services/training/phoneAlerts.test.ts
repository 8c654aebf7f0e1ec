import '../../../testing/nativeModules';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';
import { testPhone } from '../../../testing/testPhone';
import { createPhoneAlerts } from './phoneAlerts';

let clock, alerts;
const spoken = () => Speech.speak.mock.calls.map(([text]) => text);

async function say(text, thenWaitMs) {
  alerts.speak(text);
  await clock.advance(thenWaitMs);
}

beforeEach(() => {
  jest.clearAllMocks();
  const { host } = testPhone();
  clock = host.clock;
  alerts = createPhoneAlerts(clock, host.reporter);
});

test('each cue cuts off the one before it', async () => {
  await say('Lift', 1000);
  await say('Hold', 0);
  expect(spoken()).toEqual(['Lift', 'Hold']);
  expect(Speech.stop.mock.invocationCallOrder[1]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[1],
  );
});

test('cues that a slow engine would make late are dropped', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValueOnce(
    new Promise(resolve => clock.after(2000, resolve)),
  );
  await say('Keep still', 1000);
  await say('Lift', 1500);
  await say('Hold', 0);
  expect(spoken()).toEqual(['Hold']);
});

test('nothing is spoken over a screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await say('Lift', 1000);
  expect(spoken()).toEqual([]);
});
