import { createAccountFunctions } from './account/createAccountFunctions';
import { createApplicationFunctions } from './applications/createApplicationFunctions';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createCatalogFunctions } from './catalog/createCatalogFunctions';
import { createCheckoutFunctions } from './checkout/createCheckoutFunctions';
import { createClientFunctions } from './clients/createClientFunctions';
import { createMatchingFunctions } from './matching/createMatchingFunctions';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createNotificationFunctions } from './notifications/createNotificationFunctions';
import { createOrderFunctions } from './orders/createOrderFunctions';
import type { FunctionGroup } from './platform/FunctionGroup';
import { createSalonFunctions } from './salons/createSalonFunctions';
import type { ServerServices } from './services/ServerServices';
import { createWebhookFunctions } from './webhooks/createWebhookFunctions';

/** Builds every callable, trigger and schedule. `createServices` runs at the first invocation. */
export function createFunctions(createServices: () => ServerServices): FunctionGroup {
  let services: ServerServices | undefined;
  const getServices = (): ServerServices => (services ??= createServices());
  return {
    ...createAccountFunctions(getServices),
    ...createApplicationFunctions(getServices),
    ...createAuthFunctions(getServices),
    ...createCatalogFunctions(getServices),
    ...createCheckoutFunctions(getServices),
    ...createClientFunctions(getServices),
    ...createMatchingFunctions(getServices),
    ...createMediaFunctions(getServices),
    ...createNotificationFunctions(getServices),
    ...createOrderFunctions(getServices),
    ...createSalonFunctions(getServices),
    ...createWebhookFunctions(getServices),
  };
}
