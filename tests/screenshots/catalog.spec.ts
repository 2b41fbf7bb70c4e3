import { ports } from '../../dev/environment';
import { addFault, createProUser, createUser } from '../support/backend';
import { expectText, openApp, press, test } from '../support/browser';
import { capture } from '../support/capture';

const SEARCH_LABEL = 'Search shade, method or SKU';

test('catalog as a professional', async ({ page, context }) => {
  await openApp(page, await createProUser());
  await expectText(page, 'From $260.00');
  await capture(page, 'catalog');

  await press(page, 'Method: All');
  await capture(page, 'catalog-filter');
  await press(page, /^K-tip/, 'radio');
  await capture(page, 'catalog-filtered');
  await press(page, 'Clear filters');

  await page.getByLabel(SEARCH_LABEL).fill('#613');
  await capture(page, 'catalog-search');
  await page.getByLabel(SEARCH_LABEL).fill('neon plaid');
  await capture(page, 'catalog-no-results');
  await press(page, 'Clear filters');

  await context.setOffline(true);
  await expectText(page, 'You’re offline');
  await capture(page, 'catalog-offline');
});

test('product', async ({ page }) => {
  await openApp(page, await createProUser());
  await press(page, /^Volume weft Balayage/);
  await press(page, '22″', 'radio');
  await expectText(page, '$390.00');
  await capture(page, 'product');

  await press(page, /^Add to bag/);
  await capture(page, 'product-added');

  await press(page, '28″, sold out', 'radio');
  await capture(page, 'product-sold-out');
});

test('accessories at retail prices', async ({ page }) => {
  await openApp(page, await createUser());
  await press(page, 'Category: All');
  await press(page, /^Accessories/, 'radio');
  await expectText(page, /\$\d/);
  await capture(page, 'catalog-accessories');

  await page
    .getByRole('button', { name: /^Accessory/ })
    .first()
    .click();
  await capture(page, 'product-accessory');
});

test('catalog as a guest', async ({ page }) => {
  await openApp(page);
  await press(page, 'Browse as guest');
  await expectText(page, 'Pro price after approval');
  await capture(page, 'catalog-guest');

  await press(page, 'Browse by shade');
  await capture(page, 'shades');
  await press(page, 'Balayage', 'radio');
  await press(page, /^Honey Melt/);
  await capture(page, 'shade');
  await press(page, /^Tape-in/);
  await capture(page, 'product-guest');

  await page.goto('/products/1');
  await expectText(page, 'No longer sold');
  await capture(page, 'product-removed');
});

test('prices that fail to load', async ({ page }) => {
  const user = await createProUser();
  await addFault({ service: 'store', mode: 'nonsense', match: [user.storeCustomerId] });
  await openApp(page, user);
  await expectText(page, 'Prices didn’t load');
  await capture(page, 'catalog-prices-failed');
});

test('a catalog that fails to load', async ({ page }) => {
  await openApp(page);
  await page.route(
    url => url.port === String(ports.firestore),
    () => {},
  );
  await press(page, 'Browse as guest');
  await capture(page, 'catalog-loading');
  await expectText(page, 'The catalog didn’t load');
  await capture(page, 'catalog-failed');
});
