import { BleError } from 'react-native-ble-plx';

/** Joins ble-plx's code and the system's into one, such as `ble-201/android-133`. */
export function withBleCode(error: unknown): unknown {
  if (!(error instanceof BleError)) return error;
  const code = Object.entries({
    ble: error.errorCode,
    att: error.attErrorCode,
    ios: error.iosErrorCode,
    android: error.androidErrorCode,
  })
    .filter(([, number]) => typeof number === 'number')
    .map(part => part.join('-'))
    .join('/');
  return Object.assign(error, { code });
}
