import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useServices } from "../services/AppServices";
import type { Bucket, ExportDetail, GetReportData, RankingGroup, ReportMetric } from "./generated";
import {
  createReportExportMutation,
  getReportExportOptions,
  getReportOptions,
  listReportPostsInfiniteOptions,
  listReportRankingInfiniteOptions,
} from "./generated/@tanstack/react-query.gen";
import { buildAuthorizedRequest } from "./httpClient";
import { metricsRefresh } from "./metrics";
import { cursorPagination, transientQuery } from "./queryClient";

const EXPORT_POLL_INTERVAL_MS = 2000;

export type ReportFilter = Omit<NonNullable<GetReportData["query"]>, "bucket">;
export type ReportRange = Pick<ReportFilter, "preset" | "startDate" | "endDate">;

export interface RankingOrder {
  groupBy: RankingGroup;
  sortBy: ReportMetric;
}

export function useReport(filter: ReportFilter, bucket?: Bucket) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getReportOptions({ query: { ...filter, bucket } }),
    ...metricsRefresh,
    // The totals do not depend on the bucket, so they stay on screen while another one loads.
    placeholderData: () => queryClient.getQueryData(getReportOptions({ query: filter }).queryKey),
  });
}

/** Loads a report into the cache. The server's field errors tell whether its range is valid. */
export function useLoadReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (query: ReportFilter) => queryClient.fetchQuery(getReportOptions({ query })),
    meta: { hasInlineError: true },
  });
}

export function useTopPosts(filter: ReportFilter) {
  return useInfiniteQuery({
    ...listReportPostsInfiniteOptions({ query: filter }),
    ...cursorPagination,
    ...metricsRefresh,
  });
}

export function useRanking(filter: ReportFilter, order: RankingOrder) {
  return useInfiniteQuery({
    ...listReportRankingInfiniteOptions({ query: { ...filter, ...order } }),
    ...cursorPagination,
    ...metricsRefresh,
  });
}

export function useCreateExport() {
  return useMutation({ ...createReportExportMutation(), meta: { hasInlineError: true } });
}

export function useExport(exportId: string | undefined) {
  return useQuery({
    ...getReportExportOptions({ path: { export_id: exportId ?? "" } }),
    ...transientQuery,
    enabled: exportId !== undefined,
    // Socket events report progress sooner. Polling covers a lost event.
    refetchInterval: ({ state }) => state.data?.status === "queued" && EXPORT_POLL_INTERVAL_MS,
  });
}

/** Downloads the file once the export is ready. The data is its local URI. */
export function useExportFile(detail: ExportDetail | undefined) {
  const { fileStore } = useServices();
  const { fileUrl, fileName = "" } = detail ?? {};
  return useQuery({
    queryKey: [{ fileUrl, fileName }],
    queryFn: fileUrl
      ? () => {
          const { url, headers } = buildAuthorizedRequest(fileUrl);
          return fileStore.downloadFile(url, fileName, headers);
        }
      : skipToken,
    ...transientQuery,
    staleTime: "static",
  });
}
