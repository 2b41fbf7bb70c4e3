import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 400;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Writes `screenshots/<width>/<name>.png`, and fails on a serious accessibility finding. */
export async function capture(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
  await page.screenshot({ path: `screenshots/${page.viewportSize().width}/${name}.png` });
  expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}
