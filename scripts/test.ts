import { hasJava, startEmulators } from './lib/emulators';
import { main, run } from './lib/processes';
import { installWithApt } from './lib/systemPackages';

main(async () => {
  if (!hasJava()) installWithApt('default-jre-headless');
  await run('npm run check');
  await run('npm run soak:link', { RUNS: '100' });
  process.env.STEADY_BACKEND = JSON.stringify(await startEmulators());
  await run('npm run test:emulator');
  await run('npm run soak:sync', { RUNS: '12' });
  await run('npm run test:e2e');
  await run('npm run bundle');
});
