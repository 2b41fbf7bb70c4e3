import { createServerServices } from '../../functions/src/services/createServerServices';
import type { ServerServices } from '../../functions/src/services/ServerServices';
import { DEV_HOST } from '../addresses';
import { adminApp } from '../adminApp';
import { consoleUrl, ports, storeUrl } from '../environment';
import { createRecordingPushSender } from '../fakes/push/createRecordingPushSender';
import { DEV_STORAGE_CREDENTIALS } from '../fakes/storage/credentials';
import { DEV_STORE_API_KEY, DEV_STORE_WEBHOOK_SECRET } from '../fakes/store/credentials';
import { DEV_HASH_KEY } from './hashKey';

/** The production adapters, connected to the loopback fakes. */
export function createDevServices(): ServerServices {
  const registryUrl = `${consoleUrl}/registry`;
  const services = createServerServices(
    adminApp,
    {
      HASH_KEY: DEV_HASH_KEY,
      STORE_API_URL: `${storeUrl}/api`,
      STORE_API_KEY: DEV_STORE_API_KEY,
      STORE_WEBHOOK_SECRET: DEV_STORE_WEBHOOK_SECRET,
      SMTP_URL: `smtp://${DEV_HOST}:${ports.smtp}`,
      MAIL_FROM: 'Weftline <hello@weftline.test>',
      STORAGE_BUCKET_URL: `${consoleUrl}/storage`,
      STORAGE_REGION: DEV_STORAGE_CREDENTIALS.region,
      STORAGE_ACCESS_KEY_ID: DEV_STORAGE_CREDENTIALS.accessKeyId,
      STORAGE_SECRET_ACCESS_KEY: DEV_STORAGE_CREDENTIALS.secretAccessKey,
      VISION_BASE_URL: `${consoleUrl}/vision`,
      VISION_MODEL: 'dev',
    },
    { TX: registryUrl, NY: registryUrl, CT: registryUrl },
  );
  return {
    ...services,
    pushSender: createRecordingPushSender(`${consoleUrl}/push`, services.pushSender),
  };
}
