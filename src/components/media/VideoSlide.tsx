import { useIsFocused } from "@react-navigation/native";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { MediaImage, type DisplayMedia } from "./MediaImage";

/** Downloads nothing but the first frame until the user presses play. */
export function VideoSlide({
  media,
  isActive,
}: {
  media: DisplayMedia;
  isActive: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsFocused() && isActive;
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && !isVisible) {
    setIsPlaying(false);
  }

  // A video that is not uploaded yet has no thumbnail, so the paused player shows its first frame.
  if (isPlaying || (isVisible && media.thumbnailUrl === null)) {
    return <VideoPlayer url={media.url} autoPlay={isPlaying} />;
  }
  return (
    <Touchable
      aria-label={t("composer.media.play")}
      onPress={() => setIsPlaying(true)}
      style={styles.slide}
    >
      <MediaImage media={media} />
      <View style={styles.playButton}>
        <Icon name="play" size={28} color={colors.onPrimary} />
      </View>
    </Touchable>
  );
}

function VideoPlayer({ url, autoPlay }: { url: string; autoPlay: boolean }): ReactElement {
  const player = useVideoPlayer(url);
  useEffect(() => {
    if (autoPlay) {
      player.play();
    }
  }, [player, autoPlay]);
  // Android's default SurfaceView ignores the rounded corners of the surrounding card.
  return <VideoView player={player} surfaceType="textureView" style={styles.player} />;
}

const styles = StyleSheet.create({
  slide: { flex: 1, justifyContent: "center" },
  player: { width: "100%", height: "100%", backgroundColor: colors.mediaBackground },
  playButton: {
    position: "absolute",
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 60,
    paddingLeft: 3,
    borderRadius: radii.round,
    backgroundColor: colors.mediaOverlay,
  },
});
