import type { TokenStorage } from '../../../src/services/device';
import { loadAdapter } from './loadAdapter';

type Options = { service: string };

function loadTokenStorageAdapter() {
  const passwords = new Map<string, string>();
  const RNKeychainManager = {
    setGenericPasswordForOptions: jest.fn(
      async ({ service }: Options, _username: string, password: string) =>
        Boolean(passwords.set(service, password)),
    ),
    getGenericPasswordForOptions: async ({ service }: Options) =>
      passwords.has(service) && { password: passwords.get(service) },
    resetGenericPasswordForOptions: async ({ service }: Options) =>
      passwords.delete(service),
  };
  const { tokenStorage } = loadAdapter<{ tokenStorage: TokenStorage }>(
    'tokenStorage',
    { RNKeychainManager },
  );
  return {
    tokenStorage,
    setPassword: RNKeychainManager.setGenericPasswordForOptions,
  };
}

describe('tokenStorage', () => {
  test('reads the token that it wrote', async () => {
    const { tokenStorage } = loadTokenStorageAdapter();

    await tokenStorage.writeToken('secret');

    expect(await tokenStorage.readToken()).toBe('secret');
  });

  test('reads null after the token is cleared', async () => {
    const { tokenStorage } = loadTokenStorageAdapter();
    await tokenStorage.writeToken('secret');

    await tokenStorage.clearToken();

    expect(await tokenStorage.readToken()).toBeNull();
  });

  test('keeps the token from migrating to another device', async () => {
    const { tokenStorage, setPassword } = loadTokenStorageAdapter();

    await tokenStorage.writeToken('secret');

    expect(setPassword.mock.calls[0]?.[0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });

  test('rejects when the keychain does not store the token', async () => {
    const { tokenStorage, setPassword } = loadTokenStorageAdapter();
    setPassword.mockResolvedValueOnce(false);

    await expect(tokenStorage.writeToken('secret')).rejects.toThrow(
      'setGenericPassword failed',
    );
  });
});
