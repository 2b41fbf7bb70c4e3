import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { CheckoutViewProps } from '../../src/core/services/deviceServices';

/**
 * Loads `url` from the dev store, follows its redirects and reports the result as a web view does.
 * Tests report later pages through the `pageLoad` and `loadError` events of `checkout-view`.
 */
export function TestCheckoutView({ url, onPageLoad, onLoadError }: CheckoutViewProps) {
  const reportResponse = useEffectEvent((response: Response | null) =>
    response?.ok ? onPageLoad(response.url) : onLoadError(),
  );
  useEffect(() => {
    let isMounted = true;
    void fetch(url)
      .catch(() => null)
      .then(response => isMounted && reportResponse(response));
    return () => void (isMounted = false);
  }, [url]);
  return <View testID="checkout-view" />;
}
