import { execFileSync } from 'node:child_process';

/**
 * Runs `probe(modules)` in its own process, where it may set process.env.TZ.
 * Inside Jest that has no effect. The probe is sent as text, so it can close over nothing.
 */
export function withRealTimeZones(paths, probe) {
  const modules = paths.map(path => `...require('./src/${path}')`).join();
  const script = `console.log(JSON.stringify((${probe})({${modules}})))`;
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', '-e', script]),
  );
}
