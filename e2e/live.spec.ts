import { expect } from '@playwright/test';
import { test } from './patient';

/** Runs in the page. Harsher than a phone, which holds some small text back too. */
function enlargeText() {
  for (const rule of [...document.styleSheets].flatMap(sheet => [
    ...sheet.cssRules,
  ])) {
    for (const [property, limit] of [
      ['fontSize', 21],
      ['lineHeight', 27],
    ]) {
      const size =
        rule.style?.[property].endsWith('px') &&
        parseFloat(rule.style[property]);
      if (size && size <= limit) rule.style[property] = `${size * 1.5}px`;
    }
  }
}

test('on a small phone with safe areas and large text, the cue, gauge, verdict and controls are all in view', async ({
  she,
  page,
}) => {
  const [top, bottom] = [20, 34];
  await page.setViewportSize({ width: 320, height: 568 });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom },
  });
  await page.reload();
  await she.sets('Still', true);
  await she.joins();
  await page.evaluate(enlargeText);
  await she.starts();
  await she.waits(42);
  await she.sees('tell your prescriber');
  await page
    .locator('#phone')
    .screenshot({ path: test.info().outputPath('large-text.png') });

  let edge = top;
  for (const part of [
    she.text('Rep 3 of 10'),
    page.getByTestId('cue'),
    she.field('Lift gauge'),
    page.getByTestId('verdict'),
    she.button('Pause'),
  ]) {
    const { y, height } = await part.boundingBox();
    expect(y).toBeGreaterThanOrEqual(edge);
    edge = y + height;
  }
  expect(edge).toBeLessThanOrEqual(568 - bottom);
  await expect(she.button('End')).toBeInViewport({ ratio: 1 });
  expect((await she.field('Lift gauge').boundingBox()).height).toBeGreaterThan(
    70,
  );
});

test('she can try a lift before she starts, and the phone remembers spoken cues', async ({
  she,
  page,
}) => {
  await she.sets('Strength', 3);
  await she.joins();
  await she.taps('Start Training');
  await she.waits(2);
  await page.keyboard.down('ArrowUp');
  await she.sees('3.0°');
  await page.keyboard.up('ArrowUp');
  const spoken = she.app.getByRole('switch', { name: 'Spoken cues' });
  await expect(spoken).not.toBeChecked();
  await spoken.click();
  await expect(spoken).toBeChecked();
  await page.reload();
  await she.sees('No sessions yet');
  await she.taps('Self-Test');
  await expect(spoken).toBeChecked();
});

test('a 3° lift finishes with what went right, and is marked on her next gauge', async ({
  she,
}) => {
  await she.sets('Weak', true);
  await she.joins();
  await she.completes();
  await she.sees(
    '10 of 10 lifts went up',
    'Typically 3°.',
    'kept at 70% of its peak or above for 4 s',
  );
  await she.taps('Done');
  await she.sees('10 of 10 lifts went up · typically 3°');
  await she.starts();
  await she.waits(4.5);
  await expect(she.page.getByTestId('usual-lift')).toBeVisible();
});

test('with reduced motion, the line moves only in steps', async ({
  she,
  page,
}) => {
  const isGliding = () =>
    page.getByTestId('live-line').evaluate(bar => {
      const [from, to] = bar.getAnimations()[0].effect.getKeyframes();
      return from.transform !== to.transform;
    });
  await she.joins();
  await she.starts();
  await expect.poll(isGliding).toBe(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(isGliding).toBe(false);
});

test('the fill turns to an outline when she sags, and the next hold reaches the gauge at Lift', async ({
  she,
  page,
}) => {
  const box = name => page.getByTestId(name).last().boundingBox();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await she.joins();
  await she.taps('Start Training');
  await she.withClockPaused(async () => {
    await she.taps('Ready');
    await she.waits(5);
    const restY = (await box('gauge-sag')).y;
    expect((await box('gauge-level')).y).toBeLessThan(restY - 100);
    await page.keyboard.down('ArrowDown');
    await she.waits(1.5);
    await page
      .locator('#phone')
      .screenshot({ path: test.info().outputPath('sagging.png') });
    expect((await box('gauge-level')).y).toBe(restY);
    expect((await box('gauge-sag')).y).toBeLessThan(restY - 50);
    await page.keyboard.up('ArrowDown');
    await she.waits(11.6);
    const [gauge, holds] = [await box('gauge-level'), await box('next-holds')];
    const stage = await she.field('Lift gauge').boundingBox();
    const pastGauge = ({ x, width }) => x + width - (gauge.x + gauge.width);
    // The right side shows 9.5 s, and the hold lasts 5.
    expect(pastGauge(holds) / pastGauge(stage)).toBeCloseTo(5 / 9.5, 1);
  });
});
