import type { Page } from '@playwright/test';
import { DeviceStorage } from '../../src/core/storage/DeviceStorage';
import { createProUser, getVariant } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { capture } from '../support/capture';
import { createMemoryStorage } from '../support/memoryStorage';

const PASTED_LIST = `Spring restock
SKU, Qty
VW-B427-22, 3
KT-613-20, 12
VW-B427-28, 1
TI-1B-18, 2.5
BEAD-BLK, 4
TI-404-18, 1`;

/** Puts `lines` in the bag and the draft before the app starts. */
async function storeLines(page: Page, user: { id: string }, lines: unknown[]) {
  const keyValues = createMemoryStorage();
  const storage = new DeviceStorage(keyValues, `user-${user.id}`);
  for (const name of ['bag', 'quickOrderDraft']) {
    const storedValue = { name, formatVersion: 1, isKeptAfterSignOut: true };
    await storage.write(storedValue, { lines, appliedOrderIds: [] });
  }
  await page.addInitScript(
    entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...keyValues.entries],
  );
}

async function fillDraft(page: Page) {
  await openTab(page, 'Quick Order');
  await page.getByLabel('Quantity of Honey Melt · 20″ · Volume weft').fill('2');
  await page.getByLabel('Quantity of Honey Melt · 22″ · Volume weft').fill('2');
  await press(page, 'Increase Honey Melt · 26″ · Volume weft');
}

test('Quick Order as a professional', async ({ page, context }) => {
  await openApp(page, await createProUser());
  await openTab(page, 'Quick Order');
  await expectText(page, '$390.00');
  await capture(page, 'quick-order-empty');

  await fillDraft(page);
  await capture(page, 'quick-order');

  await press(page, 'Accessories', 'radio');
  await page
    .getByLabel(/^Quantity of/)
    .first()
    .fill('4');
  await capture(page, 'quick-order-accessories');

  await press(page, /^Selected only/, 'checkbox');
  await capture(page, 'quick-order-selected');

  await press(page, /^Volume weft/, 'radio');
  await page.getByLabel('Shade or SKU').fill('KT-613');
  await capture(page, 'quick-order-other-method');
  await press(page, 'Show K-tip');
  await capture(page, 'quick-order-search');
  await press(page, 'Clear search');

  await press(page, 'Length: All');
  await press(page, '22″', 'radio');
  await context.setOffline(true);
  await expectText(page, 'You’re offline');
  await capture(page, 'quick-order-length-offline');

  await press(page, 'Clear Quick Order');
  await capture(page, 'quick-order-clear');
  await press(page, 'Clear all');
  await expectText(page, '0 packs');
});

test('Quick Order as a guest', async ({ page }) => {
  await openApp(page);
  await press(page, 'Browse as guest');
  await fillDraft(page);
  await capture(page, 'quick-order-guest');
});

test('bag', async ({ page }) => {
  await openApp(page, await createProUser());
  await press(page, /^Bag/);
  await capture(page, 'bag-empty');

  await press(page, 'Browse the catalog');
  await press(page, /^Volume weft Balayage/);
  for (const length of ['18″', '22″', '26″']) {
    await press(page, length, 'radio');
    await press(page, /^Add to bag/);
  }
  await press(page, 'View bag');
  await page.getByLabel('Quantity of Honey Melt · 22″ · Volume weft').fill('32');
  await capture(page, 'bag');

  await press(page, 'Remove Honey Melt · 18″ · Volume weft');
  await capture(page, 'bag-undo');
});

test('Paste a list', async ({ page }) => {
  await openApp(page, await createProUser());
  await fillDraft(page);
  await press(page, 'Paste a list');
  await capture(page, 'paste-empty');

  await page.getByLabel('SKUs and quantities').fill(PASTED_LIST);
  await press(page, 'Preview list');
  await capture(page, 'paste-preview');

  await press(page, 'Edit list');
  await press(page, 'Back');
  await capture(page, 'paste-discard');
  await press(page, 'Discard');
  await expectText(page, '5 packs');
});

test('unavailable lines', async ({ page }) => {
  const user = await createProUser();
  const lines = [
    {
      variantId: getVariant('VW-B427-18').id,
      quantity: 2,
      label: 'Honey Melt · 18″ · Volume weft',
    },
    {
      variantId: getVariant('VW-B427-28').id,
      quantity: 2,
      label: 'Honey Melt · 28″ · Volume weft',
    },
    ...Array.from({ length: 200 }, (_, index) => ({
      variantId: `retired${index}`,
      quantity: 1,
      label: `Retired shade ${index + 1} · 22″ · Thin weft`,
    })),
  ];
  await storeLines(page, user, lines);
  await openApp(page, user);
  await openTab(page, 'Quick Order');
  await press(page, /^Selected only/, 'checkbox');
  await capture(page, 'quick-order-unavailable');

  await press(page, /^Bag/);
  await capture(page, 'bag-unavailable');
  await press(page, 'See all 201');
  await capture(page, 'bag-unavailable-all');
});
