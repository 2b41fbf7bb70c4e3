import { build } from 'esbuild';
import esbuildOptions from './esbuildOptions.js';

await build({
  ...esbuildOptions,
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'dist/index.js',
});
