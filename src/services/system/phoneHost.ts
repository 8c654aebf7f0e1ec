import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { type Observable, observable } from '../../utils/observable';
import type { Host } from '../host';
import { phoneNotifier } from '../reminders/phoneNotifier';
import { createBleLink } from '../trainer/bleLink';
import { phonePermissions } from '../trainer/phonePermissions';
import { createStandInLink } from '../trainer/standIn/standInLink';
import { StandInTrainer } from '../trainer/standIn/standInTrainer';
import { createPhoneAlerts } from '../training/phoneAlerts';
import { watchAppState } from './appState';
import { createFailureReporter } from './failureReporter';
import { systemClock } from './systemClock';

function watchNetwork(): Observable<boolean> {
  const online = observable(true);
  // Its reachability test would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    online.set(isConnected !== false),
  );
  return online;
}

function standInTrainer(): Pick<Host, 'link' | 'onPrompt'> {
  const trainer = new StandInTrainer(systemClock);
  return {
    link: createStandInLink(systemClock, [trainer]),
    onPrompt: prompt => trainer.follow(prompt),
  };
}

export function createPhoneHost(withStandIn: boolean): Host {
  const reporter = createFailureReporter(systemClock, createAsyncStorage);
  return {
    reporter,
    clock: systemClock,
    appState: watchAppState(),
    online: watchNetwork(),
    openStorage: createAsyncStorage,
    ...(withStandIn
      ? standInTrainer()
      : { link: createBleLink(systemClock, reporter) }),
    permissions: phonePermissions,
    notifier: phoneNotifier,
    alerts: createPhoneAlerts(systemClock, reporter),
    keepAwake: awake =>
      (awake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(error =>
        reporter.report('training.keepAwake', error),
      ),
  };
}
