import { selectionAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, StyleSheet } from "react-native";
import { useContentLimits } from "../api/content";
import type { FieldError, MediaKind } from "../api/generated";
import { colors, spacing } from "../constants/theme";
import type { ImportProps } from "../hooks/usePendingImport";
import type { MediaSource } from "../services/mediaPicker";
import {
  applyRatio,
  getSharedRatio,
  listAllowedRatios,
  type Attachment,
  type MediaTarget,
} from "../utils/attachments";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Card } from "./Card";
import { Chip } from "./Chip";
import { IconCircle } from "./Icon";
import { Column, Row } from "./Layout";
import { AttachmentEditor } from "./media/AttachmentEditor";
import { AttachmentStrip } from "./media/AttachmentStrip";
import { describeMediaError, predictDurationErrors } from "./media/mediaErrors";
import { MediaSourceRows } from "./media/MediaSourceRows";
import { UploadStatusList } from "./media/UploadStatusList";
import { useMediaImport } from "./media/useMediaImport";
import { Notice } from "./Notice";

// Applies until the server's limits have loaded once.
const DEFAULT_POST_MEDIA_COUNT = 10;

interface Props extends MediaTarget, ImportProps {
  value: Attachment[];
  onChange(attachments: Attachment[]): void;
  /** The server's errors on "mediaIds" and "mediaIds.N". */
  errors?: FieldError[];
  /** Overrides the format's limit. */
  maxCount?: number;
  /** Overrides the kinds that the format takes. */
  kinds?: MediaKind[];
}

/** Picks, crops, reorders and removes media. The form uploads `value` with `useUploadedMedia`. */
export function MediaField(props: Props): ReactElement {
  const { value, onChange, format, errors = [] } = props;
  const { t } = useTranslation();
  const limits = useContentLimits().data;
  const { state, importMedia } = useMediaImport();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const postMediaCount = limits?.maxPostMediaCount ?? DEFAULT_POST_MEDIA_COUNT;
  const maxCount = props.maxCount ?? (format === "post" ? postMediaCount : 1);
  const kinds = props.kinds ?? (format === "reel" ? ["video"] : ["image", "video"]);
  const ratios = listAllowedRatios(props);
  const ratio = getSharedRatio(value);
  const index = Math.min(requestedIndex, value.length - 1);
  const selected = value[index];
  const isImporting = props.isImporting || state.status === "importing";
  const visibleErrors =
    errors.length > 0 || !limits ? errors : predictDurationErrors(value, format, limits);

  async function addMedia(source: MediaSource, requestedKinds: MediaKind[]): Promise<void> {
    setIsSheetOpen(false);
    const request = { source, kinds: requestedKinds, limit: maxCount - value.length };
    const pendingImport = importMedia(request);
    props.onImport(pendingImport);
    const { attachments } = await pendingImport;
    if (attachments.length > 0) {
      setRequestedIndex(value.length);
    }
  }

  function moveAttachment(attachment: Attachment, targetIndex: number): void {
    const reordered = value.filter((entry) => entry !== attachment);
    reordered.splice(targetIndex, 0, attachment);
    void selectionAsync();
    onChange(reordered);
    setRequestedIndex(targetIndex);
  }

  const sourceRows = <MediaSourceRows kinds={kinds} disabled={isImporting} onSelect={addMedia} />;
  return (
    <Column gap="md">
      {state.status === "denied" && (
        <Notice
          tone="warning"
          title={t(`composer.media.denied.${state.source}.title`)}
          message={t(`composer.media.denied.${state.source}.message`)}
          action={{ label: t("common.openSettings"), onPress: () => void Linking.openSettings() }}
        />
      )}
      {state.status === "failed" && <Notice message={t("composer.media.importFailed")} />}
      {visibleErrors.map((error) => (
        <Notice key={error.field + error.code} message={describeMediaError(error, value)} />
      ))}
      {isImporting && (
        <Row>
          <ActivityIndicator color={colors.primary} />
          <AppText isSecondary>{t("composer.media.importing")}</AppText>
        </Row>
      )}
      {selected ? (
        <>
          <AttachmentEditor
            attachment={selected}
            index={index}
            attachmentCount={value.length}
            onReplace={(replacement) =>
              onChange(value.map((entry) => (entry === selected ? replacement : entry)))
            }
            onMove={(targetIndex) => moveAttachment(selected, targetIndex)}
            onRemove={() => onChange(value.filter((entry) => entry !== selected))}
          />
          {Math.max(maxCount, value.length) > 1 && (
            <AttachmentStrip
              attachments={value}
              selectedIndex={index}
              onSelect={setRequestedIndex}
              onAdd={value.length < maxCount ? () => setIsSheetOpen(true) : undefined}
            />
          )}
          {ratio && ratios.length > 1 && (
            <Row>
              <AppText variant="label" style={styles.ratioLabel}>
                {t("composer.media.ratio")}
              </AppText>
              {ratios.map((option) => (
                <Chip
                  key={option}
                  label={option}
                  isSelected={option === ratio}
                  onPress={() => onChange(applyRatio(value, option))}
                />
              ))}
            </Row>
          )}
          <UploadStatusList attachments={value} />
        </>
      ) : (
        <Card>
          <Column gap="md" align="center" style={styles.prompt}>
            <IconCircle name={kinds.includes("image") ? "images" : "videocam"} size={72} />
            <AppText role="heading" variant="subheading" isCentered>
              {t(
                `composer.media.emptyTitle.${format === "post" && maxCount === 1 ? "story" : format}`,
              )}
            </AppText>
          </Column>
          {sourceRows}
        </Card>
      )}
      <BottomSheet
        isOpen={isSheetOpen}
        title={t("composer.media.add")}
        onClose={() => setIsSheetOpen(false)}
      >
        {sourceRows}
      </BottomSheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  ratioLabel: { flex: 1 },
});
