import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type {
  CheckoutView,
  Clipboard,
  Connectivity,
  DatePickerView,
  DocumentPicker,
  FileUploader,
  KeyValueStorage,
  PhotoPicker,
} from './deviceServices';
import type { PushGateway } from './PushGateway';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything that the app reaches outside its own JavaScript. An entry point hands it to `App`. */
export interface AppServices extends FirebaseClients {
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  clipboard: Clipboard;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  fileUploader: FileUploader;
  pushGateway: PushGateway;
  CheckoutView: CheckoutView;
  DatePickerView: DatePickerView;
}
