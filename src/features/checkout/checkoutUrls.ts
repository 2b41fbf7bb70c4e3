import { CHECKOUT_STEPS, type CheckoutStep } from '../../../contracts/storeApi';

/** React Native's `URL` does not follow the URL standard, so origins are compared as text. */
const ORIGIN_PATTERN = /^https?:\/\/[^/?#]+/;

export function hasSameOrigin(checkoutUrl: string, pageUrl: string): boolean {
  const origin = ORIGIN_PATTERN.exec(pageUrl)?.[0];
  return origin !== undefined && origin === ORIGIN_PATTERN.exec(checkoutUrl)?.[0];
}

export function getStepUrl(checkoutUrl: string, step: CheckoutStep): string {
  return `${checkoutUrl}/${step}`;
}

/** Returns `null` for a page that is not a step of this checkout, such as the store's terms. */
export function parseCheckoutStep(checkoutUrl: string, pageUrl: string): CheckoutStep | null {
  const [urlWithoutQuery] = pageUrl.split(/[?#]/);
  return CHECKOUT_STEPS.find(step => urlWithoutQuery === getStepUrl(checkoutUrl, step)) ?? null;
}
