// Makes the README's pictures. Given a folder, it puts a picture of every main screen there instead.
// WEEKS (0, 3 or 12), DEG and SIZE choose the woman and the phone.
import { chromium } from '@playwright/test';
import { FIRST_DAY, patientAt } from './patient';
import { serverClockFor } from './serverClock';

const IN_README = ['home', 'live', 'verdict', 'history', 'share'];
const [folder] = process.argv.slice(2);
const { WEEKS = '12', DEG = '3', SIZE = '390x844' } = process.env;

async function takeScreenshots() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM,
  });
  const [width, height] = SIZE.split('x').map(Number);
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  const she = patientAt(page);
  async function shoot(name, words) {
    await she.sees(words);
    if (!folder && !IN_README.includes(name)) return;
    await page
      .locator('#phone')
      .screenshot({ path: `${folder ?? 'docs/screenshots'}/${name}.png` });
  }

  await page.clock.install({ time: FIRST_DAY });
  await serverClockFor(page);
  await page.goto(process.env.STEADY_PREVIEW);
  await she.joins();
  await she.sets('Her first lifts', DEG);
  if (Number(WEEKS) > 0) await she.loadsSampleHistory(WEEKS);
  await she
    .text('only on this phone')
    .waitFor({ state: 'hidden', timeout: 120_000 });
  await shoot('home', 'Today');
  await she.opens('History');
  await she.text('Saved locally').first().waitFor({ state: 'hidden' });
  await shoot('history', 'Your progress');
  if (Number(WEEKS) > 0) {
    await she.taps('Share');
    await shoot('share', 'Latest sessions');
    await she.taps('Done');
  }
  await she.opens('Learn');
  await she.waits(3);
  await shoot('learn', 'Hold');
  await she.opens('Settings');
  await shoot('settings', 'Device');
  await she.taps(/^My plan/);
  await shoot('plan', 'Save plan');
  await she.taps('Back');
  await she.opens('Home');

  // The line glides in real time, which the page's clock outruns.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await she.sets('Lifelike', true);
  await she.sets('Strength', Math.min(20, Math.round(DEG * (1 + WEEKS / 11))));
  await she.taps('Start Training');
  await shoot('ready', 'Set gauge to Rest');
  await she.taps('Ready');
  async function shootWhen(name, words, seconds) {
    while ((await she.text(words).count()) === 0) await she.waits(0.5);
    await she.waits(seconds);
    await shoot(name, 'Pause');
  }
  await she.withClockPaused(async () => {
    await shootWhen('live', 'Rep 4', 3.5);
    await shootWhen('verdict', /^Relax$/, 1.5);
    await she.sets('Bearing down', true);
    await shootWhen('pushing', 'Rep 5', 2.5);
    await shootWhen('push', /^Relax$/, 1.5);
    await she.sets('Lifelike', true);
    if (Number(WEEKS) > 0) await shootWhen('fast', 'Fast lift 4', 0.5);
  });
  await she.waits(120);
  await shoot('detail', 'Each rep');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await browser.close();
}

takeScreenshots();
