import type { ReactElement } from "react";
import { isAccessLost } from "../../../api/errors";
import { StackHeader } from "../../../components/Header";
import { Column } from "../../../components/Layout";
import { QueryView, type QueryState } from "../../../components/QueryView";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { sizes } from "../../../constants/theme";

const SKELETON_LABEL_WIDTHS = ["30%", "45%", "25%", "40%"] as const;

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  children(data: Data): ReactElement;
}

/** Shows the loading, offline or error state in place of a form that needs `query`. */
export function FormLoader<Data>({ title, query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined && !isAccessLost(query.error)) {
    return children(query.data);
  }
  const skeleton = (
    <Skeleton>
      {SKELETON_LABEL_WIDTHS.map((width) => (
        <Column key={width} gap="sm">
          <SkeletonBlock width={width} />
          <SkeletonBlock height={sizes.control} />
        </Column>
      ))}
    </Skeleton>
  );
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScreenScrollView>
        <QueryView query={query} skeleton={skeleton}>
          {() => null}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
