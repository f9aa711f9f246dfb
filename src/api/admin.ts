import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import {
  createDealer,
  createRegion,
  createUser,
  deleteDealer,
  deleteRegion,
  deleteUser,
  updateDealer,
  updateRegion,
  updateUser,
  type AdminDealer,
  type AdminRegion,
  type AdminUser,
  type AuditCategory,
  type DealerCreation,
  type RegionCreation,
  type Role,
  type UserCreation,
} from "./generated";
import {
  createOrganizationMutation,
  getDealerOptions,
  getOrganizationOverviewOptions,
  getRegionOptions,
  getUserOptions,
  listAuditEntriesInfiniteOptions,
  listDealersInfiniteOptions,
  listRegionsInfiniteOptions,
  listUsersInfiniteOptions,
  resendInvitationMutation,
  searchTimezonesInfiniteOptions,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination, transientQuery } from "./queryClient";

const invalidates = ["organization", "audit"];
const formMeta = { invalidates, hasInlineError: true };

/** Only the unfiltered list is kept for offline use. */
function getListOptions(search: string) {
  return { ...cursorPagination, ...(search && transientQuery), placeholderData: keepPreviousData };
}

export function useOrganizationOverview() {
  return useQuery(getOrganizationOverviewOptions());
}

export function useCreateOrganization() {
  return useMutation({ ...createOrganizationMutation(), meta: formMeta });
}

export function useTimezones(search: string) {
  return useInfiniteQuery({
    ...searchTimezonesInfiniteOptions({ query: { search } }),
    ...getListOptions(search),
  });
}

export function useAuditEntries(search: string, category: AuditCategory | undefined) {
  return useInfiniteQuery({
    ...listAuditEntriesInfiniteOptions({ query: { search, category } }),
    ...getListOptions(search),
  });
}

export function useRegions(search: string) {
  return useInfiniteQuery({
    ...listRegionsInfiniteOptions({ query: { search } }),
    ...getListOptions(search),
  });
}

export function useRegion(regionId: string) {
  return useQuery(getRegionOptions({ path: { region_id: regionId } }));
}

/** Updates `region`, or creates one whose id stays the same across retries. */
export function useSaveRegion(region: AdminRegion | undefined) {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (values: Omit<RegionCreation, "id">) =>
      region
        ? updateRegion({
            path: { region_id: region.id },
            body: { ...values, version: region.version },
            throwOnError: true,
          })
        : createRegion({ body: { ...values, id }, throwOnError: true }),
    meta: formMeta,
  });
}

export function useDeleteRegion() {
  return useMutation({
    mutationFn: (id: string) => deleteRegion({ path: { region_id: id }, throwOnError: true }),
    meta: { invalidates },
  });
}

export function useDealers(search: string, regionId: string | undefined) {
  return useInfiniteQuery({
    ...listDealersInfiniteOptions({ query: { search, regionId } }),
    ...getListOptions(search),
  });
}

export function useDealer(dealerId: string) {
  return useQuery(getDealerOptions({ path: { dealer_id: dealerId } }));
}

export function useSaveDealer(dealer: AdminDealer | undefined) {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (values: Omit<DealerCreation, "id">) =>
      dealer
        ? updateDealer({
            path: { dealer_id: dealer.id },
            body: { ...values, version: dealer.version },
            throwOnError: true,
          })
        : createDealer({ body: { ...values, id }, throwOnError: true }),
    meta: formMeta,
  });
}

export function useDeleteDealer() {
  return useMutation({
    mutationFn: (id: string) => deleteDealer({ path: { dealer_id: id }, throwOnError: true }),
    meta: { invalidates },
  });
}

export function useUsers(search: string, role: Role | undefined) {
  return useInfiniteQuery({
    ...listUsersInfiniteOptions({ query: { search, role } }),
    ...getListOptions(search),
  });
}

export function useUser(userId: string) {
  return useQuery(getUserOptions({ path: { user_id: userId } }));
}

export function useSaveUser(user: AdminUser | undefined) {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: ({ email, active, ...values }: Omit<UserCreation, "id"> & { active: boolean }) =>
      user
        ? updateUser({
            path: { user_id: user.id },
            body: { ...values, active, version: user.version },
            throwOnError: true,
          })
        : createUser({ body: { ...values, email, id }, throwOnError: true }),
    meta: formMeta,
  });
}

export function useDeleteUser() {
  return useMutation({
    mutationFn: (id: string) => deleteUser({ path: { user_id: id }, throwOnError: true }),
    meta: { invalidates },
  });
}

export function useResendInvitation() {
  return useMutation({ ...resendInvitationMutation(), meta: { invalidates } });
}
