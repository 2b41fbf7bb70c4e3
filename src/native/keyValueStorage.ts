import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../core/services/deviceServices';

/** A named database is SQLite on both platforms, unlike the library's legacy default export. */
export const keyValueStorage: KeyValueStorage = createAsyncStorage('weftline');
