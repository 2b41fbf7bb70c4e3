import { expect } from '@playwright/test';
import { addFault, createProUser, getSignInCode, listUserDocuments } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { getStorePage } from '../support/storePage';

test('a stylist restocks, from the emailed code to the order confirmation', async ({ page }) => {
  const user = await createProUser();
  const store = getStorePage(page);

  await test.step('sign in', async () => {
    await openApp(page);
    await press(page, 'Sign in');
    await page.getByLabel('Email address').fill(user.email);
    await press(page, 'Email me a code');
    await page.getByLabel('6-digit code').fill(await getSignInCode(user.email));
    await expectText(page, 'From $260.00');
  });

  await test.step('fill Quick Order', async () => {
    await openTab(page, 'Quick Order');
    await press(page, 'Increase Honey Melt · 18″ · Volume weft');
    await page.getByLabel('Quantity of Honey Melt · 20″ · Volume weft').fill('2');
    await expectText(page, '$900.00');
    await press(page, 'Checkout');
  });

  await test.step('correct the address', async () => {
    await store.submitAddress({ postalCode: '787' });
    await store.waitForText('Enter a 5-digit ZIP code.');
  });

  await test.step('retry the rates and choose one', async () => {
    const match = [`${await store.getToken()}/rates`];
    await addFault({ service: 'store', mode: 'error', match, remainingCount: 1 });
    await store.submitAddress();
    await store.waitForText('We couldn’t load shipping rates');
    await store.press('Try again');
    await store.choose(/^2-day/);
    await expect(page.getByLabel('Shipping: current step')).toBeVisible();
    await store.press('Continue to payment');
  });

  await test.step('pay after a declined card', async () => {
    await store.choose(/declines/);
    await store.press('Pay $');
    await store.waitForText('Your card was declined');
    await store.choose(/approves/);
    await store.press('Pay $');
  });

  await test.step('see the confirmation', async () => {
    await expectText(page, 'Thank you. You paid $921.00');
    await expectText(page, '100 Example St, Austin, TX 78701');
    await expectText(page, '2-day · $21.00');
    await expectText(page, 'Volume weft × 2');
    expect(await listUserDocuments('orders', user.id)).toMatchObject([{ total: 92_100 }]);
  });

  await test.step('find Quick Order empty', async () => {
    await press(page, 'Back to catalog');
    await openTab(page, 'Quick Order');
    await expect(page.getByRole('button', { name: 'Checkout', exact: true })).toBeDisabled();
  });
});
