import { useMutation } from "@tanstack/react-query";
import { useServices } from "../services/AppServices";
import { startSession } from "../stores/session";
import {
  createChallengeMutation,
  verifyChallengeMutation,
} from "./generated/@tanstack/react-query.gen";

export function useCreateChallenge() {
  return useMutation({ ...createChallengeMutation(), meta: { hasInlineError: true } });
}

export function useVerifyChallenge() {
  const { tokenStorage } = useServices();
  return useMutation({
    ...verifyChallengeMutation(),
    meta: { hasInlineError: true },
    onSuccess: (session) => startSession(tokenStorage, session),
  });
}
