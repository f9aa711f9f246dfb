import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PagedList } from "../../components/PagedList";
import { radii } from "../../constants/theme";

type Props<Item extends { id: string }> = Pick<
  ComponentProps<typeof PagedList<Item>>,
  "query" | "empty"
> & {
  tableHeader: ReactNode;
  renderRow(item: Item): ReactNode;
};

/** A virtualized list whose rows join into one rounded table. */
export function PagedTable<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const lastItem = props.query.data?.pages.at(-1)?.items.at(-1);
  return (
    <PagedList
      query={props.query}
      empty={props.empty}
      isDense
      renderItem={(item, previousItem) => (
        <View style={[styles.row, !previousItem && styles.first, item === lastItem && styles.last]}>
          {!previousItem && props.tableHeader}
          {props.renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { overflow: "hidden" },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
