import { expect, test as base, type Page } from '@playwright/test';
import { auth } from './backend';

/** Fails the test when the app throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with an iPhone's safe areas: signed in with `user`, or else on onboarding. */
export async function openApp(page: Page, user?: { id: string }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 20 } });
  await page.goto(user ? `/?token=${await auth.createCustomToken(user.id)}` : '/');
  await expect(page.getByText(user ? 'Browse by shade' : 'Browse as guest')).toBeVisible();
}

/** Presses a visible control. Of several matches, it takes the last, which is the topmost. */
export function press(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'link' | 'switch' = 'button',
) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return press(page, name, 'tab');
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
