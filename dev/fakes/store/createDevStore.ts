import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import type { FaultRegistry } from '../faults';
import { createApiRoutes } from './apiRoutes';
import { createControlRoutes } from './controlRoutes';
import { createStoreState, type DevStore, type DevStoreSettings } from './DevStore';
import { createCheckoutRoutes } from './pages/checkoutRoutes';
import { renderTrackingPage } from './pages/outcomePages';

const IMAGE_DIRECTORY = path.join(__dirname, '../../seed/images');
const STATIC_DIRECTORY = path.join(__dirname, 'pages/static');
const FONT_DIRECTORY = path.join(__dirname, '../../../src/assets/fonts');
const ONE_DAY_CACHE = 'public, max-age=86400';

export function createDevStore({
  faults,
  ...settings
}: DevStoreSettings & { faults: FaultRegistry }): { app: Hono; store: DevStore } {
  const store = createStoreState(settings);
  const app = new Hono()
    .route('/api', createApiRoutes(store, faults))
    .route('/control', createControlRoutes(store))
    .route('/checkout', createCheckoutRoutes(store, faults))
    .get('/tracking/:orderId', context =>
      context.html(renderTrackingPage(store.orders.get(context.req.param('orderId')))),
    )
    .route('/', createFileRoutes('/images', IMAGE_DIRECTORY, ONE_DAY_CACHE))
    .route('/', createFileRoutes('/fonts', FONT_DIRECTORY, ONE_DAY_CACHE))
    .route('/', createFileRoutes('/static', STATIC_DIRECTORY, 'no-cache'))
    .onError(handleError);
  return { app, store };
}

function createFileRoutes(urlPrefix: string, directory: string, cacheControl: string): Hono {
  return new Hono().get(
    `${urlPrefix}/*`,
    cors(),
    async (context, next) => {
      await next();
      if (context.res.ok) {
        context.header('Cache-Control', cacheControl);
      }
    },
    serveStatic({
      root: directory,
      rewriteRequestPath: urlPath => urlPath.slice(urlPrefix.length),
    }),
  );
}

function handleError(error: Error, context: Context): Response {
  if (error instanceof HTTPException) {
    return error.getResponse();
  }
  if (error instanceof z.ZodError) {
    return context.text(z.prettifyError(error), 400);
  }
  if (error instanceof SyntaxError) {
    return context.text('The request body is not valid JSON.', 400);
  }
  console.error(error);
  return context.text('Internal server error', 500);
}
