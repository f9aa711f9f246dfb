import { useQuery } from "@tanstack/react-query";
import { getSocialAccountsOptions } from "./generated/@tanstack/react-query.gen";

/** Without `dealerId`, the accounts of the signed-in dealer user. */
export function useSocialAccounts(dealerId?: string) {
  return useQuery(getSocialAccountsOptions({ query: { dealerId } }));
}
