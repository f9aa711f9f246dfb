import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useContent } from "../../api/content";
import type { ContentDetail, Platform } from "../../api/generated";
import { useSocialAccounts } from "../../api/socialAccounts";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { Row } from "../../components/Layout";
import { PLATFORMS } from "../../components/PlatformField";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { i18n } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useServices } from "../../services/AppServices";
import {
  findDraft,
  isDisposable,
  listDrafts,
  removeDraft,
  saveDraft,
  setDraftOpen,
  useDraftStore,
} from "../../stores/drafts";
import { showSnackbar } from "../../stores/feedback";
import { describeRemote, readValues, type Draft } from "../../utils/drafts";
import { DraftEditor } from "./DraftEditor";

export function ComposerScreen({ route }: ScreenProps<"Composer">): ReactElement {
  const contentId = route.params?.contentId;
  const isLoaded = useDraftStore((state) => state.userId !== null);
  return isLoaded ? <OpenDraft key={contentId} contentId={contentId} /> : <LoadingScreen />;
}

/** Edits the local draft of `contentId`, which is created first if the phone has none. */
function OpenDraft({ contentId }: { contentId?: string }): ReactElement {
  const { draftFileStore } = useServices();
  const [draftId] = useState(
    () => listDrafts().find((draft) => draft.contentId === contentId)?.id ?? randomUUID(),
  );
  const hasDraft = useDraftStore(({ drafts }) => draftId in drafts);

  useEffect(() => {
    const openedAt = Date.now();
    setDraftOpen(draftId, true);
    return () => {
      setDraftOpen(draftId, false);
      const draft = findDraft(draftId);
      if (draft && isDisposable(draft)) {
        void removeDraft(draftId, draftFileStore);
      } else if (draft && !draft.isImporting && draft.updatedAt > openedAt) {
        showSnackbar(i18n.t("composer.drafts.kept"));
      }
    };
  }, [draftId, draftFileStore]);

  if (hasDraft) {
    return <DraftEditor draftId={draftId} isNew={contentId === undefined} />;
  }
  return contentId ? (
    <ItemImport draftId={draftId} contentId={contentId} />
  ) : (
    <NewDraft draftId={draftId} />
  );
}

function buildNewDraft(id: string, platforms: Platform[]): Draft {
  return {
    id,
    contentId: id,
    values: {
      format: "post",
      platforms,
      caption: "",
      attachments: [],
      publishNow: true,
      scheduledLocalTime: null,
    },
    remote: null,
    sentFingerprint: null,
    updatedAt: Date.now(),
  };
}

function buildImportedDraft(id: string, item: ContentDetail): Draft {
  return {
    ...buildNewDraft(id, []),
    contentId: item.id,
    values: readValues(item),
    remote: describeRemote(item),
  };
}

function NewDraft({ draftId }: { draftId: string }): ReactElement {
  const accounts = useSocialAccounts().data?.accounts;
  useEffect(() => {
    const platforms = accounts?.length ? accounts.map(({ platform }) => platform) : PLATFORMS;
    void saveDraft(buildNewDraft(draftId, platforms));
  }, [draftId, accounts]);
  return <LoadingScreen />;
}

function ItemImport({ draftId, contentId }: { draftId: string; contentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useContent(contentId);
  // Editing an outdated cached copy would end in a conflict.
  const item = query.isFetching ? undefined : query.data;

  useEffect(() => {
    if (item?.actions.includes("edit")) {
      void saveDraft(buildImportedDraft(draftId, item));
    }
  }, [draftId, item]);

  return (
    <LoadingScreen isEditing>
      <QueryView query={query} skeleton={<MediaStepSkeleton />}>
        {({ actions }) =>
          actions.includes("edit") ? (
            <MediaStepSkeleton />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              tone="neutral"
              title={t("composer.notEditable.title")}
              message={t("composer.notEditable.message")}
              action={{
                label: t("composer.notEditable.open"),
                onPress: () => navigation.popTo("ContentDetail", { contentId }),
              }}
            />
          )
        }
      </QueryView>
    </LoadingScreen>
  );
}

function MediaStepSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row>
        <SkeletonBlock width={96} height={34} />
        <SkeletonBlock width={88} height={34} />
        <SkeletonBlock width={80} height={34} />
      </Row>
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={284} />
    </Skeleton>
  );
}

interface LoadingScreenProps {
  isEditing?: boolean;
  children?: ReactNode;
}

function LoadingScreen({
  isEditing,
  children = <MediaStepSkeleton />,
}: LoadingScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader isModal title={t(isEditing ? "common.edit" : "tabs.Create")} />}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
