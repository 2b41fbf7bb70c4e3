import { findDevModules } from './findDevModules';

const findInProject = sources =>
  findDevModules(sources, '/project/functions/dist/index.js.map', '/project');

describe('findDevModules', () => {
  it('finds a module by its absolute path', () => {
    expect(findInProject(['/project/src/App.tsx', '/project/dev/addresses.ts'])).toEqual([
      'dev/addresses.ts',
    ]);
  });

  it('finds a module by its path relative to the source map', () => {
    expect(findInProject(['../src/index.ts', '../../tests/support/fake.ts'])).toEqual([
      'tests/support/fake.ts',
    ]);
  });

  it('ignores the dev directory of a dependency', () => {
    expect(findInProject(['/project/node_modules/library/dev/index.js'])).toEqual([]);
  });
});
