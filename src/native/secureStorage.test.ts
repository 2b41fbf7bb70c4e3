import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
    getGenericPassword: jest.fn(
      async ({ service }) => passwords.has(service) && { password: passwords.get(service) },
    ),
    setGenericPassword: jest.fn(async (_username, password, { service }) =>
      passwords.set(service, password),
    ),
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

describe('secureStorage', () => {
  it('keeps a separate value for each key', async () => {
    await secureStorage.setItem('first', 'a');
    await secureStorage.setItem('second', 'b');
    expect(await secureStorage.getItem('first')).toBe('a');
  });

  it('returns null after removal', async () => {
    await secureStorage.setItem('session', 'token');
    await secureStorage.removeItem('session');
    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('stores an item that cannot move to another device', async () => {
    await secureStorage.setItem('session', 'token');
    expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly');
  });

  it('returns null when the item cannot be decrypted', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));
    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('rejects when the keychain refuses the write', async () => {
    setGenericPassword.mockResolvedValueOnce(false);
    await expect(secureStorage.setItem('session', 'token')).rejects.toThrow('returned false');
  });
});
