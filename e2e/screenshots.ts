// Makes the README's pictures.
import { chromium } from '@playwright/test';
import { FIRST_DAY, patientAt } from './patient';

async function takeScreenshots() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM,
  });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
  });
  const she = patientAt(page);
  async function shoot(name, words) {
    await she.sees(words);
    await page
      .locator('#phone')
      .screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.clock.install({ time: FIRST_DAY });
  await page.goto(process.env.STEADY_PREVIEW);
  await she.joins();
  await she.loadsSampleHistory();
  await she.text('only on this phone').waitFor({ state: 'hidden' });
  await shoot('home', 'Synced');
  await she.opens('History');
  await shoot('history', 'This week');
  await she.taps('Share');
  await shoot('share', 'bore down');
  await she.taps('Done');
  await she.opens('Home');
  await she.sets('Lifelike', true);
  await she.sets('Strength', 6);
  await she.starts();
  await she.waits(48);
  // The line glides in real time, and needs a moment to catch up.
  await page.waitForTimeout(4000);
  await shoot('live', 'Hold');
  await page.waitForTimeout(4000);
  await shoot('verdict', 'Correct lift');
  await browser.close();
}

takeScreenshots();
