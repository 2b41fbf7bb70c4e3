import type { Page } from '@playwright/test';

/** The store's checkout page inside the app's frame. */
export function getStorePage(page: Page) {
  const frame = page.frameLocator('iframe[title="Checkout"]');
  const press = (name: string, role: 'button' | 'link' = 'button') =>
    frame.getByRole(role, { name }).click();
  return {
    frame,
    press,
    choose: (name: string | RegExp) => frame.getByRole('radio', { name }).check(),
    waitForText: (text: string) =>
      frame.getByText(text).filter({ visible: true }).first().waitFor(),
    async submitAddress({ region = 'TX', postalCode = '78701' } = {}) {
      await frame.getByLabel('Street address').fill('100 Example St');
      await frame.getByLabel('City').fill('Austin');
      await frame.getByLabel('State or region').fill(region);
      await frame.getByLabel('ZIP or postal code').fill(postalCode);
      await press('Continue to shipping');
    },
    /** The part of the URL that only this checkout has, for limiting a fault to it. */
    async getToken() {
      const url = await page.locator('iframe[title="Checkout"]').getAttribute('src');
      return new URL(url).pathname.split('/')[2];
    },
  };
}
