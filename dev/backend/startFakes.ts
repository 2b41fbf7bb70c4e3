import path from 'node:path';
import { Hono } from 'hono';
import { createConsole } from '../console/createConsole';
import { functionsUrl, ports, storeUrl } from '../environment';
import { FaultRegistry, faultSchema } from '../fakes/faults';
import { startInbox } from '../fakes/inbox/startInbox';
import { createPushServer } from '../fakes/push/createPushServer';
import { createRegistryServer } from '../fakes/registry/createRegistryServer';
import { serveOnLoopback } from '../fakes/serveOnLoopback';
import { createDiskStorageServer } from '../fakes/storage/createDiskStorageServer';
import { createDevStore } from '../fakes/store/createDevStore';
import { createVisionServer } from '../fakes/vision/createVisionServer';
import { createDemoCatalog } from '../seed/catalog/createDemoCatalog';
import { STATE_DIRECTORY } from './paths';

function createFaultApi(faults: FaultRegistry): Hono {
  return new Hono()
    .post('/', async context =>
      context.json(faults.add(faultSchema.parse(await context.req.json()))),
    )
    .delete('/:faultId', context => {
      faults.remove(context.req.param('faultId'));
      return context.body(null, 204);
    });
}

/** Serves the store on its own origin, and the other fakes beside the dev console. */
export async function startFakes(): Promise<void> {
  const faults = new FaultRegistry();
  const inbox = await startInbox({ port: ports.smtp, faults });
  const store = createDevStore({
    catalog: createDemoCatalog({ imageBaseUrl: `${storeUrl}/images` }),
    publicUrl: storeUrl,
    webhookUrl: `${functionsUrl}/receiveStoreWebhook`,
    faults,
  });
  const consoleApp = new Hono()
    .route('/inbox', inbox.app)
    .route(
      '/storage',
      createDiskStorageServer({ directory: path.join(STATE_DIRECTORY, 'storage'), faults }),
    )
    .route('/registry', createRegistryServer(faults))
    .route('/vision', createVisionServer(faults))
    .route('/push', createPushServer(faults))
    .route('/api/faults', createFaultApi(faults))
    .route('/', createConsole(faults));
  await serveOnLoopback(store.app, ports.store);
  await serveOnLoopback(consoleApp, ports.console);
}
