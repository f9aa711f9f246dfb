import type { TFunction } from "i18next";
import type { DealerFailure } from "../api/generated";

/** The reason in the user's language, followed by Meta's own words where it gave any. */
export function describePublicationFailure(
  t: TFunction,
  { platform, failureCode, failureMessage }: DealerFailure,
): string {
  const reason = t(`content.failures.${failureCode ?? "meta_refused"}`, {
    platform: t(`common.platforms.${platform}`),
  });
  return failureMessage === null ? reason : `${reason} “${failureMessage}”`;
}
