import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { type Observable, observable } from '../../utils/observable';
import type { Host } from '../host';
import { phoneNotifier } from '../reminders/phoneNotifier';
import { phonePermissions } from '../trainer/phonePermissions';
import { phoneTrainer } from '../trainer/phoneTrainer';
import { createPhoneAlerts } from '../training/phoneAlerts';
import { watchAppState } from './appState';
import { createFailureReporter } from './failureReporter';
import { phonePdf } from './phonePdf';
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

export function createPhoneHost(): Host {
  const reporter = createFailureReporter(systemClock, createAsyncStorage);
  return {
    reporter,
    clock: systemClock,
    appState: watchAppState(),
    online: watchNetwork(),
    openStorage: createAsyncStorage,
    ...phoneTrainer(systemClock, reporter),
    permissions: phonePermissions,
    notifier: phoneNotifier,
    alerts: createPhoneAlerts(systemClock, reporter),
    pdf: phonePdf,
    keepAwake: awake =>
      (awake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(error =>
        reporter.report('training.keepAwake', error),
      ),
  };
}
