import { useMutation, useQuery } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { Platform } from "react-native";
import { i18n } from "../i18n";
import { useServices } from "../services/AppServices";
import { describeError } from "./errors";
import { createPasskeyOptions, registerPasskey } from "./generated";
import { deletePasskeyMutation, listPasskeysOptions } from "./generated/@tanstack/react-query.gen";

export function usePasskeys() {
  return useQuery(listPasskeysOptions());
}

/** Resolves with false when the user cancels the system dialog. */
export function useRegisterPasskey() {
  const { passkeyAuthenticator } = useServices();
  return useMutation({
    meta: { invalidates: ["profile"], hasInlineError: true },
    mutationFn: async () => {
      const { data } = await createPasskeyOptions();
      const passkey = await passkeyAuthenticator.createCredential(data.options);
      if (passkey) {
        const name = Platform.OS === "android" ? "Android" : "iPhone";
        await registerPasskey({ body: { name, passkey } });
      }
      return passkey !== null;
    },
  });
}

export function useDeletePasskey() {
  return useMutation({ ...deletePasskeyMutation(), meta: { invalidates: ["profile"] } });
}

/** A ceremony can fail on the phone as well as on the server. */
export function describePasskeyError(error: unknown, ceremony: "signIn" | "registration"): string {
  return isAxiosError(error) ? describeError(error) : i18n.t(`auth.passkey.${ceremony}Failed`);
}
