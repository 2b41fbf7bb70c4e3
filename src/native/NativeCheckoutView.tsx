import { useRef, type ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { CheckoutViewProps } from '../core/services/deviceServices';

// The library hands a URL outside this list to other apps without asking `isUrlAllowed`.
const ALL_ORIGINS = ['*'];

export function NativeCheckoutView({
  url,
  isUrlAllowed,
  onPageLoad,
  onLoadError,
}: CheckoutViewProps): ReactElement {
  const httpErrorUrlRef = useRef<string | null>(null);

  function handleHttpError(pageUrl: string): void {
    httpErrorUrlRef.current = pageUrl;
    onLoadError();
  }

  function handleLoad(pageUrl: string): void {
    // The body of an error response also finishes loading.
    const isErrorPage = pageUrl === httpErrorUrlRef.current;
    httpErrorUrlRef.current = null;
    if (isErrorPage) return;
    // Android does not ask before a form POST, and allows a navigation when the answer is late.
    if (isUrlAllowed(pageUrl)) onPageLoad(pageUrl);
    else onLoadError();
  }

  function handleOpenWindow(targetUrl: string): void {
    if (!isUrlAllowed(targetUrl)) return;
    // A link for a new window, such as the store's terms, must not replace the checkout.
    Linking.openURL(targetUrl).catch(() => console.warn('No app can open the store link'));
  }

  return (
    <WebView
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      allowsLinkPreview={false}
      // Payment fields are frames from the payment provider's origin.
      onShouldStartLoadWithRequest={request => !request.isTopFrame || isUrlAllowed(request.url)}
      onOpenWindow={event => handleOpenWindow(event.nativeEvent.targetUrl)}
      onLoad={event => handleLoad(event.nativeEvent.url)}
      onHttpError={event => handleHttpError(event.nativeEvent.url)}
      onError={() => onLoadError()}
      onContentProcessDidTerminate={() => onLoadError()}
      onRenderProcessGone={() => onLoadError()}
      // The checkout screen shows its own error state.
      renderError={() => <View />}
    />
  );
}
