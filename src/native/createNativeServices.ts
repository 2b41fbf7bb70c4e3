import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { AppServices, FirebaseClients } from '../core/services/AppServices';
import { clipboard } from './clipboard';
import { createConnectivity } from './createConnectivity';
import { createPushGateway } from './createPushGateway';
import { documentPicker } from './documentPicker';
import { fileUploader } from './fileUploader';
import { keyValueStorage } from './keyValueStorage';
import { NativeCheckoutView } from './NativeCheckoutView';
import { NativeDatePickerView } from './NativeDatePickerView';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';

/** `connectFirebase` receives the persistence that keeps the session in the keychain. */
export function createNativeServices(
  connectFirebase: (persistence: Persistence) => FirebaseClients,
): AppServices {
  const firebaseClients = connectFirebase(getReactNativePersistence(secureStorage));
  return {
    ...firebaseClients,
    keyValueStorage,
    connectivity: createConnectivity(),
    clipboard,
    photoPicker,
    documentPicker,
    fileUploader,
    pushGateway: createPushGateway(firebaseClients.firestore),
    CheckoutView: NativeCheckoutView,
    DatePickerView: NativeDatePickerView,
  };
}
