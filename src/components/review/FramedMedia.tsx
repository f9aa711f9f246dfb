import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MediaFile } from "../../api/generated";
import { colors } from "../../constants/theme";
import { MediaCarousel } from "../MediaCarousel";

const MIN_FRAME_RATIO = 4 / 5;

/** Shows upright media uncropped between two bars, so that a card stays shorter than the screen. */
export function FramedMedia({ media }: { media: MediaFile[] }): ReactElement | null {
  const [first] = media;
  if (!first) {
    return null;
  }
  const ratio = first.width / first.height;
  const widthPercent = ratio < MIN_FRAME_RATIO ? ratio * 100 : 100;
  return (
    <View style={styles.frame}>
      {/* The key resets the position and the playback in a recycled list row. */}
      <MediaCarousel
        key={first.id}
        media={media}
        style={[styles.carousel, { width: `${widthPercent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", backgroundColor: colors.inverseSurface },
  carousel: { backgroundColor: colors.transparent },
});
