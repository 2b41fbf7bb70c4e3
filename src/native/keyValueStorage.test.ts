import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

describe('keyValueStorage', () => {
  beforeEach(() => keyValueStorage.setMany({ bag: '1', draft: '2' }));

  it('reads stored values, and null for a missing key', async () => {
    expect(await keyValueStorage.getMany(['bag', 'missing'])).toEqual({ bag: '1', missing: null });
  });

  it('removes only the given keys', async () => {
    await keyValueStorage.removeMany(['bag']);
    expect(await keyValueStorage.getAllKeys()).toEqual(['draft']);
  });
});
