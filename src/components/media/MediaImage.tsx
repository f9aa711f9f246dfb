import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MediaFile } from "../../api/generated";
import { colors } from "../../constants/theme";
import type { ImageLayout } from "../../utils/crop";
import { buildImageSource } from "../Thumbnail";

/** A MediaFile, or a file on the phone that is not uploaded yet. */
export interface DisplayMedia extends Pick<MediaFile, "id" | "kind" | "url" | "width" | "height"> {
  thumbnailUrl: string | null;
  /** Positions an uncropped image, so that its frame shows the crop. */
  layout?: ImageLayout;
}

interface Props {
  media: DisplayMedia;
  isThumbnail?: boolean;
}

/** Fills its parent with an image, or with the first frame of a video. */
export function MediaImage({ media, isThumbnail }: Props): ReactElement {
  const isVideo = media.kind === "video";
  const uri = isVideo || isThumbnail ? media.thumbnailUrl : media.url;
  return (
    <View style={[styles.frame, isVideo && styles.video, media.layout && styles.padding]}>
      {uri !== null && (
        <Image
          source={buildImageSource(uri)}
          contentFit={isVideo && !isThumbnail ? "contain" : "cover"}
          style={[styles.image, media.layout]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.fill, pointerEvents: "none" },
  video: { backgroundColor: colors.mediaBackground },
  padding: { backgroundColor: colors.surface },
  image: { position: "absolute", width: "100%", height: "100%" },
});
