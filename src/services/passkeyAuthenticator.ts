import * as Passkeys from "react-native-passkeys";

/** WebAuthn's JSON forms, which pass between the server and the platform unchanged. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies resolve with null when the user cancels. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

// iOS names the cancellation in the error's code, and Android in its message.
const CANCELLATION_PATTERN = /user_?cancelled/i;

async function runCeremony(ceremony: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    return (await ceremony) as WebAuthnJson | null;
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    if (CANCELLATION_PATTERN.test(`${code} ${message}`)) {
      return null;
    }
    throw error;
  }
}

export const nativePasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) =>
    runCeremony(Passkeys.create(options as Parameters<typeof Passkeys.create>[0])),
  getAssertion: (options) =>
    runCeremony(Passkeys.get(options as Parameters<typeof Passkeys.get>[0])),
};
