import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Runs in the page. */
function layoutFaults() {
  const faults = [];
  const rightEdgeFor = ({ parentElement: box }) =>
    box
      ? Math.min(
          box.getBoundingClientRect().right || Infinity,
          rightEdgeFor(box),
        )
      : Infinity;
  for (const element of document.querySelectorAll(
    ':is(#phone, [aria-modal]) *',
  )) {
    if (
      !element.checkVisibility() ||
      element.closest('svg, [aria-hidden=true]')
    ) {
      continue;
    }
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (
      element.matches(
        'button, input, textarea, [role=tab], [role=radio], [role=switch]',
      )
    ) {
      if (!name.trim()) faults.push(`no label: ${element.outerHTML}`);
      if (Math.min(width, height) < 44) faults.push(`under 44 pt: ${name}`);
    }
    const hasText = [...element.childNodes].some(
      node => node.nodeType === Node.TEXT_NODE,
    );
    if (
      hasText &&
      (left < 0 ||
        right > rightEdgeFor(element) + 1 ||
        element.scrollWidth > Math.ceil(width))
    ) {
      faults.push(`cut off: ${name}`);
    }
  }
  return faults;
}

/** Checks what is on screen for access and fit, and leaves a picture of it in test-results. */
export async function inspect({ page, sees }, name, ...phrases) {
  await sees(...phrases);
  await page
    .locator('#phone')
    .screenshot({ path: test.info().outputPath(`${name}.png`) });
  const { violations } = await new AxeBuilder({ page })
    .exclude('#panel')
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
}
