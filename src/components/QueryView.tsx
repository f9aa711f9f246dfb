import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError, isAccessLost } from "../api/errors";
import { EmptyState } from "./EmptyState";
import { RowSkeleton } from "./Skeleton";

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface Props<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <RowSkeleton />,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const isRetryable = !isAccessLost(query.error);

  if (query.data !== undefined && isRetryable) {
    return <>{children(query.data)}</>;
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("common.offline.title")}
        message={t("common.offline.notCached")}
      />
    );
  }
  if (query.error) {
    const retry = { label: t("common.retry"), onPress: query.refetch, isLoading: query.isFetching };
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone={isRetryable ? "error" : "neutral"}
        title={t(isRetryable ? "common.loadFailed" : "common.unavailable")}
        message={describeError(query.error)}
        action={isRetryable ? retry : undefined}
      />
    );
  }
  return <>{skeleton}</>;
}
