import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { LicenseRegistry } from './LicenseRegistry';
import type { Mailer } from './Mailer';
import type { ObjectStorage } from './ObjectStorage';
import type { PushSender } from './PushSender';
import type { ShadeAnalyzer } from './ShadeAnalyzer';
import type { StoreClient } from './StoreClient';

export interface ServerServices {
  auth: Auth;
  firestore: Firestore;
  store: StoreClient;
  mailer: Mailer;
  storage: ObjectStorage;
  licenseRegistry: LicenseRegistry;
  pushSender: PushSender;
  shadeAnalyzer: ShadeAnalyzer;
  /** The HMAC key of `computeKeyedHash`. */
  hashKey: string;
}

/** Called for each invocation, because settings and secrets do not exist at deploy time. */
export type GetServices = () => ServerServices;
