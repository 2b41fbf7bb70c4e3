import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../contracts/durations';
import type { CheckoutStep } from '../../../contracts/storeApi';
import type { CheckoutViewProps } from '../../core/services/deviceServices';
import { getStepUrl, hasSameOrigin, parseCheckoutStep } from './checkoutUrls';

const LOAD_TIMEOUT_MS = 20 * SECOND_MS;

export interface CheckoutPage {
  status: 'loading' | 'loaded' | 'failed';
  /** The last step that loaded. */
  step: CheckoutStep | null;
  /** Changes on `reload`, so that the web view is mounted again. */
  viewKey: number;
  viewProps: CheckoutViewProps;
  reload: () => void;
}

/** Follows the store's page in the web view. */
export function useCheckoutPage(checkoutUrl: string): CheckoutPage {
  const [status, setStatus] = useState<CheckoutPage['status']>('loading');
  const [step, setStep] = useState<CheckoutStep | null>(null);
  const [view, setView] = useState({ key: 0, url: checkoutUrl });

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timeoutId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return {
    status,
    step,
    viewKey: view.key,
    viewProps: {
      url: view.url,
      isUrlAllowed: pageUrl => hasSameOrigin(checkoutUrl, pageUrl),
      onPageLoad: pageUrl => {
        setStatus('loaded');
        setStep(currentStep => parseCheckoutStep(checkoutUrl, pageUrl) ?? currentStep);
      },
      onLoadError: () => setStatus('failed'),
    },
    reload: () => {
      setStatus('loading');
      setView({ key: view.key + 1, url: step ? getStepUrl(checkoutUrl, step) : checkoutUrl });
    },
  };
}
