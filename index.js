import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App, startApp } from './App';
import { name } from './app.json';
import { linksFrom } from './src/domain/links';
import { createAppServices } from './src/services/appServices';
import { connectBackend } from './src/services/backend/backend';
import { backendSettings } from './src/services/backend/backendSettings';
import { keychainPersistence } from './src/services/backend/keychainPersistence';
import { createPhoneHost } from './src/services/system/phoneHost';

function startServices() {
  const settings = backendSettings(Config, __DEV__);
  if (!settings) return null;
  const host = createPhoneHost();
  return startApp(
    createAppServices(host, connectBackend(settings, keychainPersistence)),
    linksFrom(Config),
  );
}

let runtime;
const start = () => (runtime ??= startServices());

// Android also runs this file, with no screen, to deliver a reminder. Bluetooth
// and sync must stay off then, so they start with the first screen.
AppRegistry.registerComponent(name, () => () => <App start={start} />);

// Notifee requires a handler. A reminder only opens the app.
notifee.onBackgroundEvent(async () => {});
