// The native halves that Jest lacks. None of the app's own modules is replaced.
import { NativeModules, View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { momentOf } from '../src/utils/timeZone';

// A phone's views can measure themselves, and those of Jest's preset cannot.
View.prototype.getBoundingClientRect = () => ({ width: 350, height: 150 });

// Android's pickers are system dialogs. In this one she picks 20:15.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {
    open: async ({ timeZoneName }) => ({
      action: 'timeSetAction',
      timestamp: momentOf('2027-01-01', '20:15', timeZoneName),
    }),
    dismiss: async () => true,
  };
}

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/jest-mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(async () => []),
}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    items,
    ACCESSIBLE: jest.requireActual('react-native-keychain').ACCESSIBLE,
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (_, password, options) =>
      items.set(options.service, { password, ...options }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});
jest.mock('expo-file-system/legacy', () => {
  const files = new Map();
  return {
    files,
    cacheDirectory: 'file:///cache/',
    moveAsync: async ({ from, to }) =>
      files.set(to, files.get(from)).delete(from),
    deleteAsync: async folder =>
      [...files.keys()]
        .filter(uri => uri.startsWith(folder))
        .forEach(uri => files.delete(uri)),
  };
});
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }) => {
    const uri = 'file:///cache/Print/4F2A.pdf';
    require('expo-file-system/legacy').files.set(uri, html);
    return { uri };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
