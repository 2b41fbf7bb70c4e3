import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createShadeAnalyzer } from '../matching/analysis/createShadeAnalyzer';
import type { ServerSettings } from '../settings';
import { createHttpStoreClient } from './httpStoreClient';
import { createOutboxPushSender } from './outboxPushSender';
import { createS3Storage } from './s3Storage';
import type { ServerServices } from './ServerServices';
import { createSmtpMailer } from './smtpMailer';
import { createSodaRegistry, type SodaSettings } from './sodaRegistry';

/** Connects each production adapter to the address in `settings`. */
export function createServerServices(
  app: App,
  settings: ServerSettings,
  registryBaseUrls: SodaSettings['baseUrls'],
): ServerServices {
  const firestore = getFirestore(app);
  const { VISION_BASE_URL: baseUrl, VISION_MODEL: model, VISION_API_KEY: apiKey = null } = settings;
  return {
    auth: getAuth(app),
    firestore,
    hashKey: settings.HASH_KEY,
    store: createHttpStoreClient({
      baseUrl: settings.STORE_API_URL,
      apiKey: settings.STORE_API_KEY,
      webhookSecret: settings.STORE_WEBHOOK_SECRET,
    }),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    storage: createS3Storage({
      bucketUrl: settings.STORAGE_BUCKET_URL,
      region: settings.STORAGE_REGION,
      accessKeyId: settings.STORAGE_ACCESS_KEY_ID,
      secretAccessKey: settings.STORAGE_SECRET_ACCESS_KEY,
    }),
    licenseRegistry: createSodaRegistry({
      baseUrls: registryBaseUrls,
      appToken: settings.REGISTRY_APP_TOKEN,
    }),
    pushSender: createOutboxPushSender(firestore),
    shadeAnalyzer: createShadeAnalyzer({
      visionProvider: baseUrl && model ? { baseUrl, model, apiKey } : null,
    }),
  };
}
