import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { useDisplayMedia } from "../../hooks/useUploadedMedia";
import type { Attachment } from "../../utils/attachments";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { MediaImage, type DisplayMedia } from "./MediaImage";

const TILE_SIZE = 76;

interface Props {
  attachments: Attachment[];
  selectedIndex?: number;
  onSelect(index: number): void;
  /** Omit it to hide the add button. */
  onAdd?(): void;
}

export function AttachmentStrip({
  attachments,
  selectedIndex,
  onSelect,
  onAdd,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {useDisplayMedia(attachments).map((media, index) => (
        <Touchable
          key={media.id}
          aria-label={t(`composer.media.${media.kind}`, { number: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
        >
          <MediaTile media={media} size={TILE_SIZE} />
          {index === selectedIndex && <View style={styles.selection} />}
        </Touchable>
      ))}
      {onAdd && (
        <Touchable
          aria-label={t("composer.media.add")}
          onPress={onAdd}
          style={[styles.tile, styles.add]}
        >
          <Icon name="add" size={26} color={colors.secondaryText} />
        </Touchable>
      )}
    </ScrollView>
  );
}

/** A square thumbnail that shows the middle of the cropped image. */
export function MediaTile({ media, size }: { media: DisplayMedia; size: number }): ReactElement {
  const height = media.layout ? (size * media.height) / media.width : size;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <View style={{ width: size, height }}>
        <MediaImage media={media} isThumbnail />
      </View>
      {media.kind === "video" && (
        <View style={styles.videoBadge}>
          <Icon name="videocam" size={14} color={colors.onPrimary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
  },
  selection: {
    position: "absolute",
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 3,
    borderRadius: radii.control,
    borderColor: colors.primary,
  },
  add: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.disabledText,
  },
  videoBadge: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.mediaOverlay,
  },
});
