import { decode, toUint8Array } from 'js-base64';
import { Platform } from 'react-native';
import {
  type BleError,
  BleErrorCode,
  BleManager,
  type State,
  type Subscription,
} from 'react-native-ble-plx';
import { CHARACTERISTICS, TRAINER_SERVICE } from '../../domain/protocol';
import type { Clock } from '../../types/system';
import type { BluetoothAccess, BluetoothProblem } from '../../types/trainer';
import { withDeadline } from '../../utils/deadline';
import { CodedError } from '../../utils/errors';
import type { FailureReporter } from '../system/failureReporter';
import { withBleCode } from './bleErrors';
import {
  ATTEMPT_MS,
  type TrainerIdentity,
  type TrainerLink,
} from './trainerLink';

const RELEASE_WAIT_MS = 1000;
const MAC_ADDRESS = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/;

const ALREADY_RELEASED = [
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.DeviceNotFound,
];

const ACCESS_BY_STATE: Record<State, BluetoothAccess> = {
  Unknown: 'checking',
  Resetting: 'checking',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'bluetoothOff',
  PoweredOn: 'ready',
};

const PROBLEM_BY_CODE: Partial<Record<BleErrorCode, BluetoothProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

async function readIdentity(
  manager: BleManager,
  bleId: string,
): Promise<TrainerIdentity> {
  const read = async ([service, characteristic]: readonly [
    string,
    string,
  ]): Promise<string> =>
    (await manager.readCharacteristicForDevice(bleId, service, characteristic))
      .value ?? '';
  // Firmware often pads these strings to a fixed width.
  const text = (base64: string): string => decode(base64).split('\0')[0].trim();
  return {
    serial: text(await read(CHARACTERISTICS.serial)),
    firmware: text(await read(CHARACTERISTICS.firmware)),
    battery: toUint8Array(await read(CHARACTERISTICS.battery))[0],
  };
}

export function createBleLink(
  clock: Clock,
  reporter: FailureReporter,
): TrainerLink {
  let created: BleManager | undefined;
  // Late, because on iOS creating it raises the permission prompt.
  const manager = (): BleManager => (created ??= new BleManager());
  let released: Promise<unknown> = Promise.resolve();
  let wantedId: string | null = null;

  const report = (step: string, error: unknown): void =>
    reporter.report(`bluetooth.${step}`, withBleCode(error));

  function release(bleId: string): void {
    released = withDeadline(
      clock,
      RELEASE_WAIT_MS,
      manager().cancelDeviceConnection(bleId),
    ).catch((error: BleError) => {
      if (!ALREADY_RELEASED.includes(error.errorCode)) {
        report('disconnect', error);
      }
    });
  }

  return {
    watchBluetooth(listener) {
      const subscription = manager().onStateChange(
        state => listener(ACCESS_BY_STATE[state]),
        true,
      );
      return () => subscription.remove();
    },

    scan(onFound, onRefused) {
      let scanning = true;
      const refuse = (error: BleError): void => {
        if (!scanning) return;
        report('scan', error);
        onRefused(PROBLEM_BY_CODE[error.errorCode] ?? null);
      };
      manager()
        .startDeviceScan(
          [TRAINER_SERVICE],
          { allowDuplicates: true },
          (error, device) => {
            if (error) refuse(error);
            else if (device) {
              onFound({
                bleId: device.id,
                name: device.localName ?? device.name,
                rssi: device.rssi,
              });
            }
          },
        )
        .catch(refuse);
      return () => {
        if (!scanning) return;
        scanning = false;
        manager()
          .stopDeviceScan()
          .catch(error => report('stopScan', error));
      };
    },

    connect(bleId, { onIdentity, onPacket, onLost }) {
      // Android throws natively on an id that is no address, as one from her iPhone is.
      if (Platform.OS === 'android' && !MAC_ADDRESS.test(bleId)) {
        return clock.after(0, onLost);
      }
      let open = true;
      wantedId = bleId;
      const subscriptions: Subscription[] = [];
      let step = 'connect';
      const lose = (error: unknown): void => {
        if (!open) return;
        report(
          step,
          error ?? new CodedError('disconnected', 'The trainer disconnected.'),
        );
        onLost();
      };

      async function establish(): Promise<void> {
        // Otherwise the end of the last connection could be taken for the end of this one.
        await released;
        if (!open) return;
        await manager().connectToDevice(bleId, { timeout: ATTEMPT_MS });
        // On Android a connection can begin after it was cancelled.
        if (wantedId !== bleId) release(bleId);
        step = 'discover';
        if (open) {
          await manager().discoverAllServicesAndCharacteristicsForDevice(bleId);
        }
        step = 'read';
        const identity = open && (await readIdentity(manager(), bleId));
        if (open && identity) onIdentity(identity);
        if (!open) return;
        step = 'stream';
        subscriptions.push(
          manager().onDeviceDisconnected(bleId, lose),
          manager().monitorCharacteristicForDevice(
            bleId,
            ...CHARACTERISTICS.frames,
            (error, characteristic) => {
              if (error) lose(error);
              else if (open) {
                onPacket(toUint8Array(characteristic?.value ?? ''));
              }
            },
          ),
        );
      }
      establish().catch(lose);

      return () => {
        if (!open) return;
        open = false;
        subscriptions.forEach(subscription => subscription.remove());
        wantedId = null;
        release(bleId);
      };
    },
  };
}
