import * as Passkeys from "react-native-passkeys";
import { nativePasskeyAuthenticator } from "./passkeyAuthenticator";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn() }));

test("the server's options reach the platform unchanged", async () => {
  const options = { challenge: "abc", rp: { id: "api.example.com" } };

  await nativePasskeyAuthenticator.createCredential(options);

  expect(Passkeys.create).toHaveBeenCalledWith(options);
});

test.each([
  ["iOS", { code: "ERR_USER_CANCELLED", message: "The operation couldn't be completed." }],
  ["Android", { code: "Passkey Get", message: "UserCancelled" }],
])("a cancellation on %s resolves with null", async (_platform, error) => {
  jest.mocked(Passkeys.get).mockRejectedValue(error);

  await expect(nativePasskeyAuthenticator.getAssertion({})).resolves.toBeNull();
});

test("any other failure rejects", async () => {
  jest.mocked(Passkeys.get).mockRejectedValue(new Error("NoCredentials"));

  await expect(nativePasskeyAuthenticator.getAssertion({})).rejects.toThrow("NoCredentials");
});
