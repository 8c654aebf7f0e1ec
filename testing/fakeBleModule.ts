import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Written apart from the app's own constants, so that a slip in those shows.
const SERVICE = '0b2c0001-93b9-4db0-a422-524178f17052';
const DATA = '0b2c0002-93b9-4db0-a422-524178f17052';

const errorText = errorCode =>
  JSON.stringify({ errorCode, attErrorCode: null, reason: null });
const failure = code => new Error(errorText(code));
const base64 = value => Buffer.from(value).toString('base64');
const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);

/** The air around the fake. Import this before react-native-ble-plx, and `reset` it. */
export const air = {
  reset(clock, trainers) {
    trainers.forEach((trainer, i) => (trainer.bleId = `C0:FF:EE:00:00:0${i}`));
    Object.assign(air, {
      clock,
      trainers,
      state: 'PoweredOn',
      scanErrorCode: null,
      hangsAt: null,
      managersMade: 0,
      scans: 0,
      stopScan: null,
      connections: new Map(),
      monitors: new Map(),
    });
  },
  setState(state) {
    air.state = state;
    emit('StateChangeEvent', state);
    [...air.connections.keys()].forEach(air.disconnect);
  },
  disconnect(id) {
    air.connections.get(id)?.abort?.(failure(2));
    air.connections.delete(id);
    air.monitors.forEach(monitor => monitor.id === id && monitor.end(201));
    air.clock.after(10, () => emit('DisconnectionEvent', [null, { id }]));
  },
  listeners: () =>
    ['ScanEvent', 'ReadEvent', 'DisconnectionEvent'].map(event =>
      DeviceEventEmitter.listenerCount(event),
    ),
};

const inReach = () => air.trainers.filter(trainer => trainer.isReachable);

async function connection(id, step) {
  const open = air.connections.get(id);
  if (!open) throw failure(205);
  if (air.hangsAt === step) {
    await new Promise((_, reject) => (open.abort = reject));
  }
  return open;
}

/** What ble-plx's JavaScript expects of its native half: JSON errors, base64, events. */
NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient: () => air.managersMade++,
  destroyClient: async () => {},
  state: async () => air.state,

  async startDeviceScan(services, options) {
    air.scanOptions = options;
    air.scans++;
    const errorCode =
      { PoweredOff: 102, Unknown: 103 }[air.state] ?? air.scanErrorCode;
    const advertise = () => {
      if (errorCode) return emit('ScanEvent', [errorText(errorCode), null]);
      air.stopScan = air.clock.after(200, advertise);
      for (const { bleId, name } of services.includes(SERVICE)
        ? inReach()
        : []) {
        emit('ScanEvent', [
          null,
          { id: bleId, name: null, localName: name, rssi: -60 },
        ]);
      }
    };
    air.stopScan = air.clock.after(200, advertise);
  },
  stopDeviceScan: async () => air.stopScan?.(),

  isDeviceConnected: async id => air.connections.has(id),
  async connectToDevice(id) {
    const trainer = inReach().find(candidate => candidate.bleId === id);
    if (!trainer) {
      emit('DisconnectionEvent', [null, { id }]);
      throw failure(200);
    }
    air.connections.set(id, { trainer, discovered: false });
    await connection(id, 'connect');
    return { id };
  },
  async cancelDeviceConnection(id) {
    if (Platform.OS === 'ios' && !air.connections.has(id)) throw failure(2);
    await connection(id, 'cancel');
    air.disconnect(id);
    await new Promise(resolve => air.clock.after(10, resolve));
    return { id };
  },
  async discoverAllServicesAndCharacteristicsForDevice(id) {
    (await connection(id, 'discover')).discovered = true;
    return { id };
  },
  servicesForDevice: async () => [{ uuid: SERVICE }],
  async readCharacteristicForDevice(id, service, characteristic) {
    const { trainer, discovered } = await connection(id, 'read');
    const value = {
      '180a 2a25': trainer.serial && `${trainer.serial}\0\0`,
      '180a 2a26': trainer.firmware,
      '180f 2a19': trainer.firmware && [trainer.battery],
    }[`${service.slice(4, 8)} ${characteristic.slice(4, 8)}`];
    if (!discovered || !value) throw failure(discovered ? 404 : 302);
    return { value: base64(value) };
  },

  monitorCharacteristicForDevice: (id, service, characteristic, transaction) =>
    new Promise((_, reject) => {
      const open = air.connections.get(id);
      if (!open?.discovered || service !== SERVICE || characteristic !== DATA) {
        throw failure(404);
      }
      const notify = bytes =>
        emit('ReadEvent', [null, { value: base64(bytes) }, transaction]);
      const stop = open.trainer.stream(notify);
      const end = code => {
        stop();
        air.monitors.delete(transaction);
        reject(failure(code));
      };
      air.monitors.set(transaction, {
        id,
        end,
        straggle: () => notify(open.trainer.packetFor(0)),
      });
    }),
  async cancelTransaction(transaction) {
    air.monitors.get(transaction)?.straggle();
    air.monitors.get(transaction)?.end(2);
  },
};
