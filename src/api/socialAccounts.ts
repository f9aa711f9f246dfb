import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "../services/AppServices";
import { redeemMetaCode, startMetaLogin, type LoginOptions } from "./generated";
import {
  disconnectSocialAccountsMutation,
  getSocialAccountsOptions,
  selectSocialAccountsMutation,
} from "./generated/@tanstack/react-query.gen";

// The server pages through all of the user's Pages and ad accounts before it answers.
const CODE_EXCHANGE_TIMEOUT_MS = 90_000;

export type MetaLoginOutcome =
  { status: "authorized"; options: LoginOptions } | { status: "cancelled" | "failed" };

export function useSocialAccounts() {
  return useQuery(getSocialAccountsOptions());
}

export function useMetaLogin() {
  const { loginBrowser } = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (): Promise<MetaLoginOutcome> => {
      const { data: login } = await startMetaLogin({ throwOnError: true });
      const result = await loginBrowser.openLogin(login);
      if (result.status !== "authorized") {
        return result;
      }
      const { data: options } = await redeemMetaCode({
        body: { state: login.state, code: result.code },
        timeout: CODE_EXCHANGE_TIMEOUT_MS,
        throwOnError: true,
      });
      return { status: "authorized", options };
    },
  });
}

export function useSelectSocialAccounts() {
  return useMutation({
    ...selectSocialAccountsMutation(),
    meta: { invalidates: ["socialAccounts"], hasInlineError: true },
  });
}

export function useDisconnectSocialAccounts() {
  return useMutation({
    ...disconnectSocialAccountsMutation(),
    meta: { invalidates: ["socialAccounts"], hasInlineError: true },
  });
}
