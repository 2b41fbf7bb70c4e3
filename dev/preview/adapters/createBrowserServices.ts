import type { AppServices, FirebaseClients } from '../../../src/core/services/AppServices';
import type {
  Clipboard,
  Connectivity,
  KeyValueStorage,
} from '../../../src/core/services/deviceServices';
import { BrowserCheckoutView } from './BrowserCheckoutView';
import { BrowserDatePickerView } from './BrowserDatePickerView';
import { documentPicker, photoPicker } from './filePickers';
import { fileUploader } from './fileUploader';

const keyValueStorage: KeyValueStorage = {
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};

const clipboard: Clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: text => void navigator.clipboard.writeText(text),
};

function createConnectivity(): Connectivity {
  // `navigator.onLine` is false on a host with only a loopback interface, where the dev backend is
  // still reachable, so the state starts as online and follows the events.
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();

  function setOnline(value: boolean): void {
    isOnline = value;
    listeners.forEach(listener => listener(value));
  }
  window.addEventListener('online', () => setOnline(true));
  window.addEventListener('offline', () => setOnline(false));

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}

/** The browser equivalents of the adapters in `src/native/`. */
export function createBrowserServices(): Omit<AppServices, keyof FirebaseClients | 'pushGateway'> {
  return {
    keyValueStorage,
    connectivity: createConnectivity(),
    clipboard,
    photoPicker,
    documentPicker,
    fileUploader,
    CheckoutView: BrowserCheckoutView,
    DatePickerView: BrowserDatePickerView,
  };
}
