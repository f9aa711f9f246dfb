import { useMutation } from "@tanstack/react-query";
import { useServices } from "../services/AppServices";
import { offerPasskeyOnce } from "../stores/passkeyOffer";
import { clearSession, startSession } from "../stores/session";
import { createChallenge, signOut, verifyChallenge } from "./generated";
import {
  createChallengeMutation,
  verifyChallengeMutation,
} from "./generated/@tanstack/react-query.gen";

const SIGN_OUT_TIMEOUT_MS = 3000;

export function useCreateChallenge() {
  return useMutation({ ...createChallengeMutation(), meta: { hasInlineError: true } });
}

export function useVerifyChallenge() {
  const { tokenStorage } = useServices();
  return useMutation({
    ...verifyChallengeMutation(),
    meta: { hasInlineError: true },
    onSuccess: async (session) => {
      await offerPasskeyOnce(session.profile.id);
      await startSession(tokenStorage, session);
    },
  });
}

export function usePasskeySignIn() {
  const { passkeyAuthenticator, tokenStorage } = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async () => {
      const { data: challenge } = await createChallenge({ body: { method: "passkey" } });
      const passkey = await passkeyAuthenticator.getAssertion(challenge.passkeyOptions ?? {});
      if (passkey) {
        await startSession(tokenStorage, (await verifyChallenge({ body: { passkey } })).data);
      }
    },
  });
}

export function useSignOut(clearLocalData: () => Promise<unknown>) {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async () => {
      // Signing out must work offline, where the token is deleted without being revoked.
      await signOut({ throwOnError: false, timeout: SIGN_OUT_TIMEOUT_MS });
      await clearLocalData();
      await clearSession(tokenStorage);
    },
  });
}
