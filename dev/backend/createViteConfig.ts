import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { DEV_HOST } from '../addresses';
import { portOffset, ports } from '../environment';
import { PROJECT_ROOT, STATE_DIRECTORY } from './paths';

const PREVIEW_ROOT = path.join(PROJECT_ROOT, 'dev/preview');
const PAGE_PATHS = ['index.html', 'bench/quantityTapBaseline.html'];

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const LIBRARY_MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this transform, Reanimated animations silently do nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    if (
      filename.includes('node_modules') ||
      !/\.tsx?$/.test(filename) ||
      !code.includes('react-native-reanimated')
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      presets: ['@babel/preset-typescript'],
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    __PORT_OFFSET__: JSON.stringify(portOffset),
    global: 'globalThis',
  };
  const address = { host: DEV_HOST, port: ports.preview, strictPort: true };
  return {
    configFile: false,
    root: PREVIEW_ROOT,
    cacheDir: path.join(PROJECT_ROOT, '.cache/vite'),
    logLevel: 'error',
    plugins: [workletsPlugin],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: LIBRARY_MODULE_TYPES,
        transform: { define },
      },
    },
    build: {
      outDir: path.join(STATE_DIRECTORY, 'preview'),
      reportCompressedSize: false,
      rolldownOptions: {
        input: PAGE_PATHS.map(pagePath => path.join(PREVIEW_ROOT, pagePath)),
        moduleTypes: LIBRARY_MODULE_TYPES,
      },
    },
    server: address,
    preview: address,
  };
}
