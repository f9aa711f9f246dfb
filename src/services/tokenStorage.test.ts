import { secureTokenStorage } from "./tokenStorage";

// Replaces only the native module, so that the library's checks of keys and values run.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => {
  const values = new Map<string, string>();
  return {
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void values.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void values.delete(key),
  };
});

test("a written token is read back", async () => {
  await secureTokenStorage.writeToken("token-1");

  expect(await secureTokenStorage.readToken()).toBe("token-1");
});

test("a deleted token reads as null", async () => {
  await secureTokenStorage.writeToken("token-1");

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.readToken()).toBeNull();
});
