import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isAccessLost } from "../api/errors";
import type { PagedQuery } from "../api/queryClient";
import { spacing } from "../constants/theme";
import { useRefresh } from "../hooks/useRefresh";
import { Button } from "./Button";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { QueryView } from "./QueryView";
import { RowSkeleton } from "./Skeleton";

interface Props<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Removes the gap between rows. */
  isDense?: boolean;
}

/** A virtualized, cursor-paged list with its loading, empty, offline and error states. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { query, renderItem, empty, header, skeleton, isDense } = props;
  const { t } = useTranslation();
  const refresh = useRefresh(query.refetch);
  const pages = isAccessLost(query.error) ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={!isDense && styles.row}>{renderItem(item, items[index - 1])}</View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => <EmptyState {...empty} />}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <Button variant="text" label={t("common.retry")} onPress={fetchNextPage} />
        ) : query.isFetchingNextPage ? (
          <RowSkeleton rowCount={1} />
        ) : null
      }
      onEndReached={fetchNextPage}
      // New rows at the top must be visible, not inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
});
