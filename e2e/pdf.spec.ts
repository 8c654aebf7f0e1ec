import { expect } from '@playwright/test';
import { test } from './patient';

const NAME = '<b>Zoë & "Co"';

for (const weeks of [1, 26]) {
  test(`the PDF of ${weeks} weeks is one page on A4 and Letter, with Share View's figures`, async ({
    she,
    page,
    browser,
  }) => {
    await page.addInitScript(
      'window.print = () => (top.printedHtml = document.documentElement.outerHTML)',
    );
    await she.joins();
    await she.sets('Airplane mode', true);
    if (weeks > 1) await she.loadsSampleHistory(weeks);
    await she.completes('Self-Test');
    await she.field('Notes').fill('private');
    await she.taps('Share');
    await she.chooses('26 weeks');
    await expect(page.getByTestId('week')).toHaveCount(weeks > 1 ? 27 : 1);
    const figures = await page
      .getByTestId('finding')
      .filter({ visible: true })
      .allTextContents();
    const rows = await page.getByTestId('week').allTextContents();

    await she.taps('Save as PDF');
    await she.field('Name on the page').fill(NAME);
    await she.taps('Make the PDF');
    const paper = await browser.newPage();
    await paper.setContent(
      `<!DOCTYPE html>${await page.waitForFunction('window.printedHtml')}`,
    );
    await expect(paper.locator('h1')).toHaveText(
      `Pelvic floor training: ${NAME}`,
    );
    await expect(paper.locator('#figures tr')).toHaveText(figures);
    await expect(paper.locator('#weeks tbody tr')).toHaveText(
      rows.map(text => text.replace(/Days |Pushes |Lift |Hold /g, '')),
    );
    await expect(paper.locator('svg')).toHaveCount(weeks > 1 ? 2 : 0);
    await expect(paper.locator('body')).not.toContainText('private');
    for (const format of ['A4', 'Letter']) {
      const pdf = await paper.pdf({
        format,
        path: test.info().outputPath(`${format}.pdf`),
      });
      expect(String(pdf).match(/\/Type \/Page\b/g), format).toHaveLength(1);
    }
    await paper.close();
  });
}
