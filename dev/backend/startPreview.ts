import { createViteConfig } from './createViteConfig';
import { addCleanup } from './runScript';

/** Serves the browser preview from source, with hot reload. */
export async function startLivePreview(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer(createViteConfig('development'));
  addCleanup(() => server.close());
  await server.listen();
}

/** Serves a production build of the browser preview, which loads and renders much faster. */
export async function startBuiltPreview(): Promise<void> {
  const { build, preview } = await import('vite');
  await build(createViteConfig('production'));
  await preview(createViteConfig('production'));
}
