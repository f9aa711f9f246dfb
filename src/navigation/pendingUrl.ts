import { useEffect } from "react";
import { Linking } from "react-native";

let isLaunchUrlConsumed = false;
let deferredUrl: string | null = null;

/** Stores the latest URL that arrives while the caller is mounted, for `consumePendingUrl`. */
export function useDeferIncomingUrls(): void {
  useEffect(() => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      deferredUrl = url;
    });
    return () => subscription.remove();
  }, []);
}

/** Returns the deferred or launch URL once, so that it does not open again for the next user. */
export async function consumePendingUrl(): Promise<string | null> {
  const url = deferredUrl ?? (isLaunchUrlConsumed ? null : await Linking.getInitialURL());
  deferredUrl = null;
  isLaunchUrlConsumed = true;
  return url;
}
