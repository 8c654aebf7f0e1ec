// eslint-disable-next-line @react-native/no-deep-imports -- on a phone they are globals, with no export
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';
import { settings } from './emulatorAdmin';

const { projectId, emulators } = settings;
const local = (port, path) => `http://${emulators.host}:${port}/${path}`;
const DATABASE = `v1/projects/${projectId}/databases/`;

/** Each address that a release may call, and the emulator that answers in its place. */
const ROUTES = {
  'https://identitytoolkit.googleapis.com/': local(
    emulators.auth,
    'identitytoolkit.googleapis.com/',
  ),
  'https://securetoken.googleapis.com/': local(
    emulators.auth,
    'securetoken.googleapis.com/',
  ),
  [`https://firestore.googleapis.com/${DATABASE}`]: local(
    emulators.firestore,
    DATABASE,
  ),
  [`https://us-central1-${projectId}.cloudfunctions.net/`]: local(
    emulators.functions,
    `${projectId}/us-central1/`,
  ),
};

/** Gives the app React Native's own URL classes, and a `fetch` that knows production addresses alone. */
export function installReleaseNetwork() {
  const realFetch = global.fetch;
  const network = { answered: [], unknown: [] };
  Object.assign(global, {
    URL,
    URLSearchParams,
    async fetch(address, options) {
      const prefix = Object.keys(ROUTES).find(route =>
        address.startsWith(route),
      );
      (prefix ? network.answered : network.unknown).push(address);
      if (!prefix) throw new TypeError('Network request failed');
      return realFetch(address.replace(prefix, ROUTES[prefix]), options);
    },
  });
  return network;
}
