// Usage: withServers.ts [--preview] command…
// The command finds the emulators in STEADY_BACKEND, and with --preview the app in
// STEADY_PREVIEW and a browser in CHROMIUM. Emulators already named there are reused.
import { findOrInstallChromium } from './lib/chromium';
import { startEmulators } from './lib/emulators';
import { servePreview } from './lib/previewServer';
import { main, run } from './lib/processes';

main(async () => {
  const words = process.argv.slice(2);
  process.env.STEADY_BACKEND ??= JSON.stringify(await startEmulators());
  if (words[0] === '--preview') {
    words.shift();
    process.env.CHROMIUM ??= await findOrInstallChromium();
    process.env.STEADY_PREVIEW = await servePreview({
      backend: JSON.parse(process.env.STEADY_BACKEND),
    });
  }
  await run(words.map(word => JSON.stringify(word)).join(' '));
});
