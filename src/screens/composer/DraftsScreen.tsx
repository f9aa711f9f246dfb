import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContentList } from "../../api/content";
import type { PagedQuery } from "../../api/queryClient";
import { StackHeader } from "../../components/Header";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/routes";
import { isDisposable, useDraftStore } from "../../stores/drafts";
import { DraftRow, type DraftEntry } from "./DraftRow";

/** This phone's drafts, newest first, followed by the server's other undated drafts. */
function useDraftEntries(): PagedQuery<DraftEntry> {
  const query = useContentList({ states: ["draft"], undated: true });
  const localEntries = Object.values(useDraftStore((state) => state.drafts))
    .filter((draft) => !isDisposable(draft))
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .map((draft) => ({ id: draft.contentId, draft }));
  const serverEntries = (query.data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((item) => !localEntries.some(({ id }) => id === item.id))
    .map((item) => ({ id: item.id, item }));
  const items = [...localEntries, ...serverEntries];
  const data = items.length > 0 || query.data ? { pages: [{ items }] } : undefined;
  return { ...query, data };
}

export function DraftsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title={t("composer.drafts.title")} />}>
      <PagedList
        query={useDraftEntries()}
        renderItem={(entry) => <DraftRow entry={entry} />}
        empty={{
          icon: "documents-outline",
          title: t("composer.drafts.emptyTitle"),
          message: t("composer.drafts.emptyMessage"),
          action: {
            label: t("composer.drafts.create"),
            onPress: () => navigation.navigate("Composer"),
          },
        }}
      />
    </Screen>
  );
}
