import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { storeProfile } from "../stores/session";
import {
  getProfileOptions,
  getProfileQueryKey,
  updateProfileMutation,
} from "./generated/@tanstack/react-query.gen";

/** Keeps the stored profile current, so that a changed role or scope reaches the screens. */
export function useProfileSync(): void {
  const { data } = useQuery({ ...getProfileOptions(), meta: { isTransient: true } });
  useEffect(() => {
    if (data) {
      void storeProfile(data);
    }
  }, [data]);
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateProfileMutation(),
    onSuccess: (profile) => {
      queryClient.setQueryData(getProfileQueryKey(), profile);
      return storeProfile(profile);
    },
  });
}
