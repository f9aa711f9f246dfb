import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { MediaImage, type DisplayMedia } from "./media/MediaImage";
import { VideoSlide } from "./media/VideoSlide";
import { Touchable } from "./Touchable";

interface Props {
  media: DisplayMedia[];
  /** Defaults to the first file's ratio. */
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
}

/** Swipeable images and playable videos at the full width of the parent. */
export function MediaCarousel({ media, aspectRatio, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const index = Math.min(scrolledIndex, media.length - 1);
  const [firstFile] = media;

  if (!firstFile) {
    return null;
  }

  function renderArrow(direction: "previous" | "next", targetIndex: number): ReactElement {
    return (
      <Touchable
        aria-label={t(`composer.media.${direction}`)}
        onPress={() => scrollView.current?.scrollTo({ x: targetIndex * size.width })}
        style={[styles.arrow, styles[direction]]}
      >
        <View style={styles.arrowCircle}>
          <Icon
            name={direction === "next" ? "chevron-forward" : "chevron-back"}
            size={16}
            color={colors.onPrimary}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[
        styles.frame,
        { aspectRatio: aspectRatio ?? firstFile.width / firstFile.height },
        style,
      ]}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        scrollEnabled={media.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / size.width) || 0)
        }
        style={StyleSheet.absoluteFill}
      >
        {media.map((file, fileIndex) => (
          <View key={`${fileIndex}:${file.id}`} style={size}>
            {file.kind === "video" ? (
              <VideoSlide media={file} isActive={fileIndex === index} />
            ) : (
              <View
                accessible
                role="img"
                aria-label={t("composer.media.image", { number: fileIndex + 1 })}
                style={size}
              >
                <MediaImage media={file} />
              </View>
            )}
          </View>
        ))}
      </ScrollView>
      {media.length > 1 && (
        <View style={styles.counter}>
          <AppText variant="captionStrong" color={colors.onPrimary}>
            {t("composer.media.position", { number: index + 1, total: media.length })}
          </AppText>
        </View>
      )}
      {index > 0 && renderArrow("previous", index - 1)}
      {index < media.length - 1 && renderArrow("next", index + 1)}
    </View>
  );
}

const overlay = { borderRadius: radii.round, backgroundColor: colors.mediaOverlay };

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.fill,
  },
  counter: {
    ...overlay,
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  arrow: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  arrowCircle: { ...overlay, padding: 6 },
  previous: { left: 0 },
  next: { right: 0 },
});
