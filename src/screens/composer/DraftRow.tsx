import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDeleteContent } from "../../api/content";
import { describeError, isAccessLost, parseApiError } from "../../api/errors";
import type { ContentSummary } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Field } from "../../components/Field";
import { Column, Row } from "../../components/Layout";
import { MediaTile } from "../../components/media/AttachmentStrip";
import { PlatformIcons } from "../../components/PlatformIcons";
import { Thumbnail } from "../../components/Thumbnail";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useDisplayMedia } from "../../hooks/useUploadedMedia";
import { useAppNavigation } from "../../navigation/routes";
import { useServices } from "../../services/AppServices";
import { useIsOnline } from "../../stores/connection";
import { removeDraft, useDraftStore } from "../../stores/drafts";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";
import { cancelRemovedUploads } from "../../stores/uploads";
import { isSubmitted, type Draft } from "../../utils/drafts";
import { DraftStatusLabel } from "./DraftStatusLabel";

/** `id` is the content id. */
export type DraftEntry = { id: string } & (
  { draft: Draft; item?: undefined } | { draft?: undefined; item: ContentSummary }
);

export function DraftRow({ entry }: { entry: DraftEntry }): ReactElement {
  const { draft, item } = entry;
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const navigation = useAppNavigation();
  const { canDelete, deleteDraft } = useDraftDeletion(entry);
  const [cover] = useDisplayMedia(draft?.values.attachments.slice(0, 1) ?? []);
  const syncError = useDraftStore(({ syncErrors }) => draft && syncErrors[draft.id]);
  // The connection banner already explains an unreachable server.
  const isRefused = !!syncError && parseApiError(syncError).code !== "server_unreachable";
  const { format, platforms } = draft ? draft.values : item;
  const title =
    (draft ? draft.values.caption.trim().split("\n")[0] : item.title) || t("common.untitled");
  const details = draft ? formatAge(new Date(draft.updatedAt).toISOString()) : t("common.noDate");

  return (
    <Card>
      <Field error={isRefused ? describeError(syncError) : undefined}>
        <Row gap="xs">
          <Touchable
            onPress={() => navigation.navigate("Composer", { contentId: entry.id })}
            style={styles.summary}
          >
            {cover ? (
              <MediaTile media={cover} size={56} />
            ) : (
              <Thumbnail uri={item?.thumbnailUrl ?? null} />
            )}
            <Column fill gap="xs">
              <AppText variant="label" numberOfLines={2}>
                {title}
              </AppText>
              <Row gap="xs">
                <PlatformIcons platforms={platforms} />
                <AppText variant="caption" isSecondary style={styles.details}>
                  {t(`common.formats.${format}`)} · {details}
                </AppText>
              </Row>
              {draft && <DraftStatusLabel draftId={draft.id} />}
            </Column>
          </Touchable>
          <IconButton
            icon="trash-outline"
            color={colors.secondaryText}
            label={t("composer.drafts.delete", { title })}
            disabled={!canDelete}
            onPress={deleteDraft}
          />
        </Row>
      </Field>
    </Card>
  );
}

function useDraftDeletion({ id, draft }: DraftEntry) {
  const { t } = useTranslation();
  const { draftFileStore } = useServices();
  const isOnline = useIsOnline();
  const deletion = useDeleteContent();
  const holdsEdits = isSubmitted(draft?.remote?.state);
  const isOnServer = !draft || (draft.remote !== null && !holdsEdits);

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: holdsEdits ? t("common.discard.title") : t("composer.drafts.deleteTitle"),
      message: holdsEdits
        ? t("composer.drafts.discardMessage")
        : t("composer.drafts.deleteMessage"),
      confirmLabel: holdsEdits ? t("common.discard.confirm") : t("common.delete"),
    });
    if (!isConfirmed) {
      return;
    }
    const isDeleted =
      !isOnServer ||
      (await deletion.mutateAsync({ path: { content_id: id } }).then(() => true, isAccessLost));
    if (!isDeleted) {
      return;
    }
    if (draft) {
      cancelRemovedUploads(draft.values.attachments, []);
      await removeDraft(draft.id, draftFileStore);
    }
    showSnackbar(t("composer.drafts.deleted"));
  }

  return { canDelete: !deletion.isPending && (isOnline || !isOnServer), deleteDraft };
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1 },
});
