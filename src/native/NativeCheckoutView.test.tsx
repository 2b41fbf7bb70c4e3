import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativeCheckoutView } from './NativeCheckoutView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const STORE_URL = 'https://store.test/checkout';
const OTHER_URL = 'https://other.test/';
const onPageLoad = jest.fn();
const onLoadError = jest.fn();

const emitEvent = (name, nativeEvent) => fireEvent(screen.root, name, { nativeEvent });

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(undefined);
  render(
    <NativeCheckoutView
      url={STORE_URL}
      isUrlAllowed={url => url === STORE_URL}
      onPageLoad={onPageLoad}
      onLoadError={onLoadError}
    />,
  );
});

describe('NativeCheckoutView', () => {
  it('opens the URL in an incognito session', () => {
    expect(screen.root.props).toMatchObject({ source: { uri: STORE_URL }, incognito: true });
  });

  it.each([
    ['allows a store page', STORE_URL, true, true],
    ['blocks a page of another origin', OTHER_URL, true, false],
    ['allows an embedded frame of another origin', OTHER_URL, false, true],
  ])('%s', (_title, url, isTopFrame, expected) => {
    expect(screen.root.props.onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(expected);
  });

  it('reports the URL of a loaded page', () => {
    emitEvent('load', { url: STORE_URL });
    expect(onPageLoad).toHaveBeenCalledWith(STORE_URL);
  });

  it.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'reports %s as a load error',
    name => {
      emitEvent(name, { url: STORE_URL });
      expect(onLoadError).toHaveBeenCalledTimes(1);
    },
  );

  it('does not report an HTTP error page as loaded', () => {
    emitEvent('httpError', { url: STORE_URL });
    emitEvent('load', { url: STORE_URL });
    expect(onPageLoad).not.toHaveBeenCalled();
  });

  it('reports a load error when a blocked page loads anyway', () => {
    emitEvent('load', { url: OTHER_URL });
    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('opens only allowed new-window links in the browser', () => {
    emitEvent('openWindow', { targetUrl: OTHER_URL });
    emitEvent('openWindow', { targetUrl: STORE_URL });
    expect(Linking.openURL.mock.calls).toEqual([[STORE_URL]]);
  });
});
