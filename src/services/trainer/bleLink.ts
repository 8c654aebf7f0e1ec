import { toUint8Array } from 'js-base64';
import { Platform } from 'react-native';
import {
  type BleError,
  BleErrorCode,
  BleManager,
  ScanMode,
  type State,
  type Subscription,
} from 'react-native-ble-plx';
import { CHARACTERISTICS, TRAINER_SERVICE } from '../../domain/protocol';
import type { Clock, FailureReporter } from '../../types/system';
import type { BluetoothAccess, BluetoothProblem } from '../../types/trainer';
import { withDeadline } from '../../utils/deadline';
import { CodedError } from '../../utils/errors';
import { withBleCode } from './bleErrors';
import { readIdentity } from './bleIdentity';
import { ATTEMPT_MS, type TrainerLink } from './trainerLink';

const RELEASE_WAIT_MS = 1000;
const MAC_ADDRESS = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/;

const ALREADY_RELEASED = [
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.DeviceNotFound,
  // iOS's answer for a device that is not connected.
  BleErrorCode.OperationCancelled,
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
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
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

    connect(bleId, { onStep, onIdentity, onPacket, onLost }) {
      // Android throws natively on an id that is no address, as one from her iPhone is.
      if (Platform.OS === 'android' && !MAC_ADDRESS.test(bleId)) {
        return clock.after(0, () =>
          onLost(
            new CodedError('not-an-address', 'Another phone stored this id.'),
          ),
        );
      }
      let open = true;
      wantedId = bleId;
      const subscriptions: Subscription[] = [];
      const lose = (error: unknown): void => {
        if (open) {
          onLost(
            withBleCode(error) ??
              new CodedError('disconnected', 'The trainer disconnected.'),
          );
        }
      };

      async function establish(): Promise<void> {
        // Otherwise the end of the last connection could be taken for the end of this one.
        await released;
        if (!open) return;
        await manager().connectToDevice(bleId, { timeout: ATTEMPT_MS });
        // On Android a connection can begin after it was cancelled.
        if (wantedId !== bleId) release(bleId);
        if (open) {
          onStep('discover');
          await manager().discoverAllServicesAndCharacteristicsForDevice(bleId);
        }
        if (open) onStep('read');
        const identity =
          open &&
          (await readIdentity(manager(), bleId, (name, error) =>
            report(`read.${name}`, error),
          ));
        if (open && identity) onIdentity(identity);
        if (!open) return;
        onStep('stream');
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
