import { ports } from '../../dev/environment';
import { listOrderLines } from '../../src/core/templates/listOrderLines';
import { createProUser, createUser, getVariant, storeControl } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { capture } from '../support/capture';
import { createLines, createOrder, createTemplate } from '../support/orders';
import { scrollBy } from './scrollBy';

const RESTOCK_LINES = ['VW-B427-20', 'VW-B427-22', 'TI-2-22', 'KT-F350-20'].map(sku => ({
  variantId: getVariant(sku).id,
  quantity: 2,
}));

async function openAccountRow(page, name: RegExp) {
  await openTab(page, 'Account');
  await press(page, name);
}

test('orders and notifications', async ({ page, context }) => {
  const user = await createProUser();
  await createOrder(user, { lines: createLines(200), status: 'delivered', ageDays: 29 });
  await createOrder(user, { status: 'cancelled', ageDays: 12 });
  await createOrder(user, { lines: RESTOCK_LINES, status: 'shipped', ageDays: 1.6 });
  await openApp(page, user);
  await expectText(page, 'Order again');
  await capture(page, 'catalog-last-order');

  await press(page, /^Notifications/);
  await expectText(page, /shipped$/);
  await capture(page, 'notifications');
  await press(page, /^Unread: Order #\d+ shipped/);
  await expectText(page, 'Save as template');
  await capture(page, 'order');
  await scrollBy(page, 2000);
  await capture(page, 'order-totals');
  await press(page, 'Back');
  await press(page, 'Back');

  await openAccountRow(page, /^Orders/);
  await expectText(page, /^Cancelled \w+ \d/);
  await capture(page, 'orders');
  await press(page, /^Order #\d+ Cancelled/);
  await capture(page, 'order-cancelled');
  await press(page, 'Back');
  await press(page, /^Order #\d+ Delivered/);
  await capture(page, 'order-delivered');
  await press(page, 'Back');
  await context.setOffline(true);
  await expectText(page, 'You’re offline');
  await capture(page, 'orders-offline');
});

test('templates', async ({ page }) => {
  const user = await createProUser();
  const order = await createOrder(user, { lines: RESTOCK_LINES });
  await createTemplate(user, 'Bridal season blondes and brondes, 2 rows', createLines(40));
  await createTemplate(user, 'Monthly restock', [
    ...listOrderLines(order),
    {
      variantId: getVariant('VW-B427-28').id,
      quantity: 1,
      label: 'Honey Melt · 28″ · Volume weft',
    },
    { variantId: 'removed', quantity: 3, label: 'Ash Veil · 20″ · Tape-in' },
  ]);
  await openApp(page, user);
  await expectText(page, 'Monthly restock');
  await capture(page, 'catalog-template');

  await press(page, 'Rebuild bag: Monthly restock');
  await capture(page, 'template-rebuilt');
  await press(page, 'Save as template');
  await press(page, 'Save template');
  await capture(page, 'template-new');
  await press(page, 'Close');
  await press(page, 'Back');

  await openAccountRow(page, /^Templates/);
  await expectText(page, /^Bridal/);
  await capture(page, 'templates');
  await press(page, /^Monthly restock/);
  await capture(page, 'template');
  await press(page, 'Rebuild bag');
  await capture(page, 'template-replace-or-merge');
  await press(page, 'Close');
  await page.getByLabel('Quantity of Honey Melt · 20″ · Volume weft').last().fill('0');
  await capture(page, 'template-edited');
  await press(page, 'Delete this template');
  await capture(page, 'template-delete');
});

test('push', async ({ page }) => {
  const user = await createProUser();
  const order = await createOrder(user);
  await openApp(page, user);
  await openTab(page, 'Account');
  await press(page, 'Push notifications', 'switch');
  await page.getByRole('switch', { checked: true }).waitFor();
  await storeControl.advanceOrder(order.id, 'shipped');
  await page.getByRole('button', { name: /^Push: Order/ }).waitFor();
  await capture(page, 'push-banner');
  await press(page, /^Push: Order/);
  await expectText(page, 'Save as template');
});

test('refused push permission', async ({ page }) => {
  await openApp(page, await createProUser());
  await page.goto('/?push=denied');
  await openTab(page, 'Account');
  await press(page, 'Push notifications', 'switch');
  await page.getByText('Open Settings').scrollIntoViewIfNeeded();
  await capture(page, 'push-refused');
});

test('empty states', async ({ page }) => {
  await openApp(page, await createProUser());
  await press(page, /^Notifications/);
  await expectText(page, 'No notifications yet');
  await capture(page, 'notifications-empty');
  await press(page, 'Back');
  await openAccountRow(page, /^Templates/);
  await expectText(page, 'No templates yet');
  await capture(page, 'templates-empty');
  await press(page, 'See your orders');
  await expectText(page, 'No orders yet');
  await capture(page, 'orders-empty');
  await page.goto('/orders/1');
  await expectText(page, 'We can’t find this order');
  await capture(page, 'order-missing');
});

test('locked states', async ({ page }) => {
  await openApp(page);
  await page.goto('/orders/1');
  await expectText(page, 'Sign in to see this order');
  await capture(page, 'order-guest');
  await press(page, 'Back');
  await press(page, /^Notifications/);
  await capture(page, 'notifications-guest');

  await openApp(page, await createUser());
  await openAccountRow(page, /^Templates/);
  await capture(page, 'templates-locked');
  await press(page, 'Back');
  await press(page, /^Orders/);
  await expectText(page, 'Order with Pro Access');
  await capture(page, 'orders-locked');
});

test('notifications that fail to load', async ({ page }) => {
  await openApp(page, await createProUser());
  await page.route(
    url => url.port === String(ports.firestore),
    () => {},
  );
  await page.reload();
  await press(page, /^Notifications/);
  await capture(page, 'notifications-loading');
  await expectText(page, 'Notifications didn’t load');
  await capture(page, 'notifications-failed');
});
