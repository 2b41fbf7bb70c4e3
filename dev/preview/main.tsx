import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { Linking } from 'react-native';
import { App } from '../../src/app/App';
import { getDevPorts, getLoopbackUrl } from '../addresses';
import { connectDevFirebase } from '../connectDevFirebase';
import { createBrowserServices } from './adapters/createBrowserServices';
import { createPreviewPushGateway } from './createPreviewPushGateway';

declare const __PORT_OFFSET__: number;

// react-native-web does not implement this method.
Linking.openSettings = async () => alert('On a phone, this opens the settings for Weftline.');

async function startPreview(): Promise<void> {
  const firebase = connectDevFirebase({
    portOffset: __PORT_OFFSET__,
    persistence: browserLocalPersistence,
  });

  // The dev console and the browser tests open the preview as a given account.
  const customToken = new URLSearchParams(location.search).get('token');
  if (customToken) {
    history.replaceState(null, '', location.pathname);
    await signInWithCustomToken(firebase.auth, customToken);
  }

  const pushGateway = createPreviewPushGateway(
    `${getLoopbackUrl(getDevPorts(__PORT_OFFSET__).console)}/push`,
  );
  const services = { ...firebase, ...createBrowserServices(), pushGateway };
  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}

void startPreview();
