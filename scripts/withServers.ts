// Runs a command with the emulators' addresses in STEADY_BACKEND, starting them if need be.
import { startEmulators } from './lib/emulators';
import { main, run } from './lib/processes';

main(async () => {
  const STEADY_BACKEND =
    process.env.STEADY_BACKEND ?? JSON.stringify(await startEmulators());
  const words = process.argv.slice(2).map(word => JSON.stringify(word));
  await run(words.join(' '), { STEADY_BACKEND });
});
