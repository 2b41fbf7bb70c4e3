import type { Page } from '@playwright/test';
import { confirmCheckout, createCheckout } from '../../contracts/checkout';
import { DEMO_ADDRESS } from '../../dev/fakes/store/shippingRates';
import { addFault, createProUser, getVariant, storeControl } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { capture } from '../support/capture';
import { createMemoryStorage } from '../support/memoryStorage';
import { storeBag } from '../support/storedBag';
import { getStorePage } from '../support/storePage';

const getVariantId = (length: number) => getVariant(`VW-B427-${length}`).id;

function setQuantity(page: Page, length: number, quantity: number) {
  return page.getByLabel(`Quantity of Honey Melt · ${length}″ · Volume weft`).fill(`${quantity}`);
}

/** Opens Quick Order with three lines, and returns the user's store customer ID. */
async function fillQuickOrder(page: Page, { hasAddress = true } = {}) {
  const user = await createProUser();
  await storeControl.setDefaultAddress(user.storeCustomerId, hasAddress ? DEMO_ADDRESS : null);
  await openApp(page, user);
  await expectText(page, 'From $260.00');
  await openTab(page, 'Quick Order');
  await setQuantity(page, 18, 2);
  await setQuantity(page, 20, 4);
  await setQuantity(page, 24, 1);
  return user.storeCustomerId;
}

async function openPayment(page: Page) {
  await press(page, 'Checkout');
  await getStorePage(page).press('Continue to payment');
  await getStorePage(page).waitForText('Review and pay');
}

async function getCheckoutId(customerId: string) {
  return (await storeControl.listCheckouts(customerId)).at(-1).id;
}

/** Delays the app's next call of a function until the returned function is called. */
async function delayCall(page: Page, { name }: { name: string }) {
  let release: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(`**/${name}`, route => released.then(() => route.continue()), { times: 1 });
  return release;
}

test('the store’s steps', async ({ page }) => {
  const store = getStorePage(page);
  await fillQuickOrder(page, { hasAddress: false });
  await press(page, 'Checkout');
  await store.waitForText('Shipping address');
  await capture(page, 'checkout-address');

  await store.press('Continue to shipping');
  await store.waitForText('Enter the city.');
  await capture(page, 'checkout-address-errors');

  await store.submitAddress({ region: 'AE', postalCode: '09012' });
  await store.waitForText('We don’t ship to this address');
  await capture(page, 'checkout-no-shipping');

  const match = [`${await store.getToken()}/rates`];
  await addFault({ service: 'store', mode: 'hang', match, remainingCount: 1 });
  await store.press('Use another address', 'link');
  await store.submitAddress();
  await store.waitForText('We ship to this address');
  await capture(page, 'checkout-rates-loading');
  await store.waitForText('We couldn’t load shipping rates');
  await capture(page, 'checkout-rates-failed');

  await store.press('Try again');
  await store.choose(/^2-day/);
  await capture(page, 'checkout-shipping');

  await press(page, 'Close');
  await capture(page, 'checkout-leave');
  await press(page, 'Keep checking out');

  await store.press('Continue to payment');
  await store.waitForText('Review and pay');
  await capture(page, 'checkout-payment');

  await store.choose(/declines/);
  await store.press('Pay $');
  await store.waitForText('Your card was declined');
  await capture(page, 'checkout-declined');

  await store.press('Pay $');
  await expectText(page, 'Thank you. You paid');
  await capture(page, 'order-confirmation');
});

test('failures before payment', async ({ page, context }) => {
  const store = getStorePage(page);
  const customerId = await fillQuickOrder(page);
  const removeFault = await addFault({
    service: 'store',
    mode: 'nonsense',
    match: ['/api/checkouts', customerId],
  });
  const releaseCall = await delayCall(page, createCheckout);
  await press(page, 'Checkout');
  await capture(page, 'checkout-loading');
  releaseCall();
  await expectText(page, 'Checkout didn’t load');
  await capture(page, 'checkout-failed');
  await removeFault();

  await storeControl.setRetailFallback(customerId, true);
  await press(page, 'Try again');
  await expectText(page, 'before you paid retail');
  await capture(page, 'checkout-retail-fallback');
  await storeControl.setRetailFallback(customerId, false);

  await press(page, 'Try again');
  await store.waitForText('Overnight');
  await context.setOffline(true);
  await capture(page, 'checkout-offline');
  await context.setOffline(false);

  const match = [`${await store.getToken()}/payment`];
  await addFault({ service: 'store', mode: 'error', match, remainingCount: 1 });
  await store.press('Continue to payment');
  await expectText(page, 'The store’s page isn’t answering');
  await capture(page, 'checkout-page-failed');

  await press(page, 'Try again');
  await storeControl.setStock(getVariantId(20), 1, customerId);
  await store.press('Continue to payment');
  await store.waitForText('Only 1 left');
  await capture(page, 'checkout-sold-out');

  await storeControl.expireCheckout(await getCheckoutId(customerId));
  await store.press('Check stock again', 'link');
  await expectText(page, 'This checkout has expired');
  await capture(page, 'checkout-expired');
});

test('changes to accept', async ({ page }) => {
  const customerId = await fillQuickOrder(page);
  await storeControl.setPrice(getVariantId(18), 27_500, customerId);
  await storeControl.setPrice(getVariantId(20), 29_900, customerId);
  await press(page, 'Checkout');
  await expectText(page, 'Prices have changed');
  await capture(page, 'checkout-price-changes');

  await storeControl.setStock(getVariantId(20), 3, customerId);
  await storeControl.setStock(getVariantId(24), 0, customerId);
  await press(page, 'Accept and continue');
  await expectText(page, 'Stock has changed');
  await capture(page, 'checkout-stock-changes');

  await storeControl.setStock(getVariantId(18), 0, customerId);
  await storeControl.setStock(getVariantId(20), 0, customerId);
  await press(page, 'Accept and continue');
  await expectText(page, 'Honey Melt · 18″ · Volume weft');
  await press(page, 'Accept and continue');
  await expectText(page, 'Nothing to check out');
  await capture(page, 'checkout-empty');
});

test('a payment that is not confirmed', async ({ page }) => {
  const customerId = await fillQuickOrder(page);
  await openPayment(page);
  const removeFault = await addFault({
    service: 'store',
    mode: 'nonsense',
    match: [`/api/checkouts/${await getCheckoutId(customerId)}`],
  });
  const releaseCall = await delayCall(page, confirmCheckout);
  await getStorePage(page).press('Pay $');
  await expectText(page, 'Confirming your order');
  await capture(page, 'checkout-confirming');
  releaseCall();
  await expectText(page, 'Your order isn’t confirmed yet');
  await capture(page, 'checkout-unconfirmed');

  await press(page, 'Close');
  await setQuantity(page, 18, 5);
  await press(page, 'Checkout');
  await expectText(page, 'Checkout didn’t load');
  await removeFault();
  await press(page, 'Try again');
  await expectText(page, 'Your last order went through');
  await capture(page, 'checkout-earlier-order');
});

test('250 lines recovered at launch', async ({ page }) => {
  const user = await createProUser({ salonName: 'The Extension Bar and Color Studio of Austin' });
  const storage = createMemoryStorage();
  await storeBag(storage, user.id, 250);
  await openApp(page, user);
  await page.evaluate(
    entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.entries],
  );
  await page.reload();
  await press(page, 'Bag, 250 items');
  await press(page, 'Checkout');
  await getStorePage(page).submitAddress();
  await getStorePage(page).waitForText('Overnight');
  await storeControl.payCheckout(await getCheckoutId(user.storeCustomerId));

  await page.goto('/');
  await expectText(page, 'went through');
  await capture(page, 'checkout-recovered');
  await press(page, 'View');
  await expectText(page, 'Thank you. You paid');
  await capture(page, 'order-confirmation-large');
});

test('checkout as a guest', async ({ page }) => {
  await openApp(page);
  await press(page, 'Browse as guest');
  await openTab(page, 'Quick Order');
  await setQuantity(page, 18, 2);
  await press(page, 'Checkout');
  await expectText(page, 'Checkout is for approved pros');
  await capture(page, 'checkout-locked');
});
