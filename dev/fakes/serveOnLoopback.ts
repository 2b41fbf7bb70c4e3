import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { DEV_HOST, getLoopbackUrl } from '../addresses';

export interface LoopbackServer {
  url: string;
  close(): void;
}

/** Serves `app` on `port`, or on a free one. `close` also drops requests that a `hang` fault holds open. */
export async function serveOnLoopback(app: Hono, port = 0): Promise<LoopbackServer> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  // Idle connections stay open, so that a busy test process never writes to a closed one.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, DEV_HOST), 'listening');
  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    close: () => server.close().closeAllConnections(),
  };
}
