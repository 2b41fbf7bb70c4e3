import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';
import { z } from 'zod';
import type { CheckoutViewProps } from '../../../src/core/services/deviceServices';

/** A cross-origin message can arrive after the frame's `load` event. */
const MESSAGE_TIMEOUT_MS = 1000;

const pageMessageSchema = z.object({ type: z.literal('checkout-page'), url: z.string() });
const frameStyle: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/**
 * A cross-origin frame hides its URL and its HTTP status, so each page of the dev store posts its
 * URL. A page that loads without posting it counts as a load error.
 */
export function BrowserCheckoutView({
  url,
  isUrlAllowed,
  onPageLoad,
  onLoadError,
}: CheckoutViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const reportLoadError = useEffectEvent(onLoadError);
  const reportPage = useEffectEvent((pageUrl: string) =>
    isUrlAllowed(pageUrl) ? onPageLoad(pageUrl) : onLoadError(),
  );

  useEffect(() => {
    const frame = frameRef.current;
    if (!frame) return;
    let unconfirmedLoadCount = 0;
    let timeoutId: number | undefined;

    const handleMessage = (event: MessageEvent): void => {
      const message = pageMessageSchema.safeParse(event.data);
      if (event.source !== frame.contentWindow || !message.success) return;
      unconfirmedLoadCount -= 1;
      reportPage(message.data.url);
    };
    const handleLoad = (): void => {
      unconfirmedLoadCount += 1;
      window.clearTimeout(timeoutId);
      timeoutId = window.setTimeout(() => {
        if (unconfirmedLoadCount > 0) reportLoadError();
        unconfirmedLoadCount = 0;
      }, MESSAGE_TIMEOUT_MS);
    };

    window.addEventListener('message', handleMessage);
    frame.addEventListener('load', handleLoad);
    // Set after the listeners are attached, so that no event is missed.
    frame.src = url;
    return () => {
      window.removeEventListener('message', handleMessage);
      frame.removeEventListener('load', handleLoad);
      window.clearTimeout(timeoutId);
    };
  }, [url]);

  return <iframe ref={frameRef} title="Checkout" style={frameStyle} />;
}
