import { Hono } from 'hono';
import type { FaultRegistry } from '../fakes/faults';
import { createPhoneRoutes, renderAccounts } from './accounts';
import { createFaultRoutes, renderFaults } from './faults';
import { renderInbox, renderInboxRows } from './inbox';
import { renderConsolePage } from './page';
import { createReviewRoutes } from './reviews';
import { createStoreRoutes, renderOrders, renderVariantForm } from './store';

export function createConsole(faults: FaultRegistry): Hono {
  return new Hono()
    .get('/', async context => {
      const sections = [
        renderAccounts(),
        await renderInbox(),
        await renderOrders(),
        renderVariantForm(),
        renderFaults(faults),
      ];
      return context.html(renderConsolePage('Dev console', sections));
    })
    .get('/inbox-rows', async context => context.html(await renderInboxRows()))
    .route('/phone', createPhoneRoutes())
    .route('/reviews', createReviewRoutes())
    .route('/store', createStoreRoutes())
    .route('/faults', createFaultRoutes(faults));
}
