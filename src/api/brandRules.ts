import { useMutation, useQuery } from "@tanstack/react-query";
import {
  createBrandRuleMutation,
  deleteBrandRuleMutation,
  listBrandRulesOptions,
  updateBrandRuleMutation,
} from "./generated/@tanstack/react-query.gen";

const meta = { invalidates: ["brandRules"] };

export function useBrandRules() {
  return useQuery(listBrandRulesOptions());
}

export function useCreateBrandRule() {
  return useMutation({ ...createBrandRuleMutation(), meta: { ...meta, hasInlineError: true } });
}

export function useUpdateBrandRule() {
  return useMutation({ ...updateBrandRuleMutation(), meta: { ...meta, hasInlineError: true } });
}

export function useDeleteBrandRule() {
  return useMutation({ ...deleteBrandRuleMutation(), meta });
}
