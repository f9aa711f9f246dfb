import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { buildDealerProfile } from "../../test/factories/profiles";
import { secureTokenStorage } from "../services/tokenStorage";
import { clearSession, restoreSession, startSession, useSessionStore } from "./session";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

const session = { token: "token-1", profile: buildDealerProfile() };

async function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession(secureTokenStorage);
  return useSessionStore.getState().session;
}

beforeEach(() => startSession(secureTokenStorage, session));

test("a session survives a restart without the server", async () => {
  expect(await restartApp()).toEqual(session);
});

test("a keychain token that outlived an uninstall starts no session", async () => {
  await AsyncStorage.clear();

  expect(await restartApp()).toBeNull();
});

test("clearing the session deletes the token from the secure store", async () => {
  await clearSession(secureTokenStorage);

  expect(await SecureStore.getItemAsync("vitrin.token")).toBeNull();
});
