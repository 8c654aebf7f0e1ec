import { decode, toUint8Array } from 'js-base64';
import {
  type BleError,
  BleErrorCode,
  type BleManager,
} from 'react-native-ble-plx';
import { CHARACTERISTICS } from '../../domain/protocol';
import type { TrainerIdentity } from './trainerLink';

const NOT_FOUND = [
  BleErrorCode.ServiceNotFound,
  BleErrorCode.CharacteristicNotFound,
];

export async function readIdentity(
  manager: BleManager,
  bleId: string,
  onMissing: (name: string, error: BleError) => void,
): Promise<TrainerIdentity> {
  const read = (name: keyof TrainerIdentity): Promise<string> => {
    const [service, characteristic] = CHARACTERISTICS[name];
    return manager
      .readCharacteristicForDevice(bleId, service, characteristic)
      .then(
        ({ value }) => value ?? '',
        (error: BleError) => {
          // A serial that merely failed to read must not be taken for one that is absent.
          const canGoOn =
            NOT_FOUND.includes(error.errorCode) ||
            (name !== 'serial' &&
              error.errorCode === BleErrorCode.CharacteristicReadFailed);
          if (!canGoOn) throw error;
          onMissing(name, error);
          return '';
        },
      );
  };
  // Firmware often pads these strings to a fixed width.
  const text = (base64: string): string => decode(base64).split('\0')[0].trim();
  return {
    serial: text(await read('serial')),
    firmware: text(await read('firmware')),
    battery: toUint8Array(await read('battery'))[0] ?? null,
  };
}
