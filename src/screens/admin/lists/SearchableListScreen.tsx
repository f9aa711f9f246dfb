import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components/Button";
import { Chip, ChipScroller } from "../../../components/Chip";
import type { EmptyStateProps } from "../../../components/EmptyState";
import { StackHeader } from "../../../components/Header";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { SearchField } from "../../../components/TextField";

interface Filter<Value> {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

interface Props<Item, Value> {
  title: string;
  search: { label: string; value: string; onChangeText(value: string): void };
  filter?: Filter<Value>;
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  /** Shown when the list is empty without a search or a filter. */
  empty: EmptyStateProps;
  addAction?: Pick<ButtonProps, "label" | "onPress">;
}

export function SearchableListScreen<Item extends { id: string }, Value extends string>(
  props: Props<Item, Value>,
): ReactElement {
  const { title, search, filter, query, renderItem, empty, addAction } = props;
  const { t } = useTranslation();
  const noMatches: EmptyStateProps = {
    icon: "search-outline",
    tone: "neutral",
    title: t("admin.noMatches.title"),
    message: t("admin.noMatches.message"),
  };
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={addAction && <Button icon="add" {...addAction} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <SearchField {...search} />
            {filter && filter.options.length > 1 && <FilterChips {...filter} />}
          </>
        }
        renderItem={renderItem}
        empty={search.value || filter?.value ? noMatches : empty}
      />
    </Screen>
  );
}

function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: Filter<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      <Chip label={t("common.all")} isSelected={!value} onPress={() => onChange(undefined)} />
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
