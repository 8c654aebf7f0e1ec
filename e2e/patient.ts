import { test as base, expect } from '@playwright/test';
import {
  newEmail,
  PASSWORD,
  serverDocuments,
  uidOf,
} from '../testing/emulatorAdmin';
import { serverClockFor } from './serverClock';

/** A Wednesday morning, long past: the rules refuse a date in the emulator's future. */
export const FIRST_DAY = new Date(2025, 0, 8, 9);
const ROUTINE_SECONDS = { 'Start Training': 154, 'Self-Test': 43 };

/** Uses the app as she would, and the panel as the world around her. */
export function patientAt(page, email = newEmail()) {
  const app = page.locator('#phone, [aria-modal]');
  const panel = page.locator('#panel');
  const text = words => app.getByText(words).filter({ visible: true });
  // Home's row for the test also says when it is due.
  const button = name =>
    app.getByRole('button', {
      name: name === 'Self-Test' ? /^Self-Test/ : name,
      exact: true,
    });

  const she = {
    page,
    app,
    panel,
    email,
    text,
    button,
    field: label => app.getByLabel(label, { exact: true }),
    async sees(...phrases) {
      for (const words of phrases) {
        await expect(text(words).first()).toBeVisible();
      }
    },
    async taps(...names) {
      for (const name of names) await button(name).first().click();
    },
    /** A figure or a row, such as "Correct" with "100%". */
    reads: (label, value) =>
      expect(
        text(new RegExp(`^${label}$`))
          .first()
          .locator('xpath=ancestor::*[count(*) > 1][1]')
          .getByText(value, { exact: true }),
      ).toBeVisible(),
    opens: name => app.getByRole('tab', { name }).click(),
    chooses: name => app.getByRole('radio', { name, exact: true }).click(),
    waits: seconds => page.clock.runFor(seconds * 1000),
    async withClockPaused(steps) {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
      // The frames that the jump skipped catch up.
      await she.waits(0.5);
      await steps();
      await page.clock.resume();
    },
    sets: (label, value) =>
      typeof value === 'boolean'
        ? panel.getByLabel(label).setChecked(value)
        : panel.getByLabel(label).fill(String(value)),
    onServer: async collection =>
      serverDocuments(await uidOf(email), collection),

    hasSynced: (count = 1) =>
      expect
        .poll(() => she.onServer('sessions'))
        .toHaveLength(count)
        .then(() => expect(text('Saved locally')).toHaveCount(0)),

    async signsUp() {
      await she.taps('Create account');
      await she.field('Email').fill(email);
      await she.field('Confirm email').fill(email);
      await she.field('Password').fill(PASSWORD);
      await she.taps('Create account');
    },
    async signsIn(typed = email, password = PASSWORD) {
      await she.taps('Sign in');
      await she.field('Email').fill(typed);
      await she.field('Password').fill(password);
      await she.taps('Sign in');
    },
    async allowsBluetooth() {
      await she.sees('Steady uses Bluetooth');
      await she.taps('Continue');
    },
    async joins({ pairs = true } = {}) {
      await she.signsUp();
      await she.taps('Continue');
      if (pairs) await she.allowsBluetooth();
      await she.taps(pairs ? /Stand-in trainer/ : 'Pair later');
      await she.sees(pairs ? 'Connected' : 'No trainer paired');
    },
    /** Each step is a stepper's label, and how many taps up or down. */
    async steps(changes) {
      for (const [label, taps] of Object.entries(changes)) {
        await she.taps(
          ...Array(Math.abs(taps)).fill(
            `${label}: ${taps > 0 ? 'more' : 'less'}`,
          ),
        );
      }
    },
    async starts(kind = 'Start Training') {
      await she.taps(kind, 'Ready');
      await she.sees('Rep 1 of');
    },
    async completes(kind = 'Start Training', seconds = ROUTINE_SECONDS[kind]) {
      await she.starts(kind);
      await she.waits(seconds);
      await she.sees('Each rep');
    },
    async comesBackAfter(days) {
      await page.clock.setSystemTime(
        (await page.evaluate(() => Date.now())) + days * 86_400_000,
      );
      await page.reload();
      await she.sees('Connected');
    },
    async loadsSampleHistory(weeks = 12) {
      const load = panel.getByRole('button', { name: `Load ${weeks} weeks` });
      await load.click();
      await expect(load).toBeEnabled({ timeout: 120_000 });
    },
  };
  return she;
}

export const test = base.extend({
  async she({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await page.clock.install({ time: FIRST_DAY });
    const server = await serverClockFor(page);
    await page.goto('/');
    await provide({ ...patientAt(page), server });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },
});
