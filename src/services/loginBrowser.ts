import { AuthRequest } from "expo-auth-session";
import type { StartedMetaLogin } from "../api/generated";

export type LoginResult =
  { status: "authorized"; code: string } | { status: "cancelled" } | { status: "failed" };

export interface LoginBrowser {
  openLogin(login: StartedMetaLogin): Promise<LoginResult>;
}

/** Interprets the query parameters of an OAuth redirect whose state has been verified. */
export function parseLoginParameters({ code, error }: Record<string, string>): LoginResult {
  if (error === "access_denied") {
    return { status: "cancelled" };
  }
  return code ? { status: "authorized", code } : { status: "failed" };
}

export const nativeLoginBrowser: LoginBrowser = {
  async openLogin({ authorizationUrl, returnUrl, state }) {
    // The server has built the whole URL. The request only awaits returnUrl and checks the state.
    const request = new AuthRequest({
      clientId: "",
      redirectUri: returnUrl,
      state,
      usePKCE: false,
    });
    const result = await request.promptAsync({}, { url: authorizationUrl });
    if (result.type !== "success" && result.type !== "error") {
      return { status: "cancelled" };
    }
    return result.error?.code === "state_mismatch"
      ? { status: "failed" }
      : parseLoginParameters(result.params);
  },
};
