import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import { run } from './processes';
import { installWithApt } from './systemPackages';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)));
  return [
    ...onPath,
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    chromium.executablePath(),
  ].find(existsSync);
}

export async function findOrInstallChromium(): Promise<string> {
  const found =
    findChromium() ?? (installWithApt('chromium') && findChromium());
  if (found) return found;
  await run('npx playwright install chromium');
  return chromium.executablePath();
}
