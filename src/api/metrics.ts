import { useQuery } from "@tanstack/react-query";
import { getContentMetricsOptions } from "./generated/@tanstack/react-query.gen";

const METRICS_REFRESH_INTERVAL_MS = 15 * 60 * 1000;

/** Options for every query that shows metrics: refetch while open and on return to the app. */
export const metricsRefresh = {
  refetchInterval: METRICS_REFRESH_INTERVAL_MS,
  refetchOnWindowFocus: "always",
} as const;

export function useContentMetrics(contentId: string, enabled = true) {
  return useQuery({
    ...getContentMetricsOptions({ path: { content_id: contentId } }),
    ...metricsRefresh,
    enabled,
  });
}
