import path from 'node:path';

const DEV_DIRECTORIES = ['dev', 'tests'];

/**
 * Returns the `sources` of a source map that are in the project's dev/ or tests/. Metro lists
 * absolute paths, and esbuild lists paths relative to `sourceMapPath`.
 */
export function findDevModules(
  sources: string[],
  sourceMapPath: string,
  projectRoot: string,
): string[] {
  return sources
    .map(source => path.relative(projectRoot, path.resolve(path.dirname(sourceMapPath), source)))
    .filter(modulePath =>
      DEV_DIRECTORIES.some(directory => modulePath.startsWith(directory + path.sep)),
    );
}
