import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  getNotificationPreferencesOptions,
  getNotificationPreferencesQueryKey,
  getUnreadCountOptions,
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
  updateNotificationMutation,
  updateNotificationPreferenceMutation,
} from "./generated/@tanstack/react-query.gen";
import { cursorPagination } from "./queryClient";

const invalidates = ["notifications"];

export function useNotifications(regionId: string | undefined) {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions({ query: { regionId } }),
    ...cursorPagination,
  });
}

export function useUnreadCount(regionId: string | undefined): number {
  return useQuery(getUnreadCountOptions({ query: { regionId } })).data?.count ?? 0;
}

export function useUpdateNotification() {
  // A failure leaves the row unread, which needs no message over the screen that has just opened.
  return useMutation({
    ...updateNotificationMutation(),
    meta: { invalidates, hasInlineError: true },
  });
}

export function useMarkAllNotificationsRead() {
  return useMutation({ ...markAllNotificationsReadMutation(), meta: { invalidates } });
}

export function useNotificationPreferences() {
  return useQuery(getNotificationPreferencesOptions());
}

export function useUpdateNotificationPreference() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateNotificationPreferenceMutation(),
    onSuccess: (preferences) =>
      queryClient.setQueryData(getNotificationPreferencesQueryKey(), preferences),
  });
}
