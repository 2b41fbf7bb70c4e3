import type { Page } from '@playwright/test';

/** Scrolls the content only. `scrollIntoViewIfNeeded` also scrolls the header off the viewport. */
export async function scrollBy(page: Page, deltaY: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, deltaY);
}
