import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App, type AppRuntime, startApp } from '../App';
import type { Link } from '../src/domain/links';
import { createAppServices } from '../src/services/appServices';
import { connectBackend } from '../src/services/backend/backend';
import type { BackendSettings } from '../src/services/backend/backendSettings';
import { previewHost } from './previewHost';

/** Filled in by the build. */
declare const PREVIEW: {
  backend: BackendSettings;
  links: Link[];
  warning?: string;
};

const PANEL_DELAY_MS = 600;

// As on a phone, a screen that is covered is taken out of the page.
enableScreens();

const panel = document.getElementById('panel')!;
// An open sheet traps the focus, but the panel is outside the phone.
window.addEventListener(
  'focus',
  event => event.composedPath().includes(panel) && event.stopPropagation(),
  true,
);

function startPreview(): AppRuntime {
  const services = createAppServices(
    previewHost,
    connectBackend(PREVIEW.backend, browserLocalPersistence),
  );
  // A phone has no panel, so the app's launch does not wait for it.
  setTimeout(async () => {
    const { Panel } = await import('./Panel');
    createRoot(panel).render(
      <Panel user={services.user} warning={PREVIEW.warning} />,
    );
  }, PANEL_DELAY_MS);
  return startApp(services, PREVIEW.links);
}

let runtime: AppRuntime | undefined;
createRoot(document.getElementById('phone')!).render(
  <App start={() => (runtime ??= startPreview())} />,
);
