import { Image, type ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../constants/theme";
import { Icon } from "./Icon";

/** A media URL's signature changes daily and its file never does, so the path is the cache key. */
export function buildImageSource(uri: string): ImageSource {
  return { uri, cacheKey: uri.split("?")[0] };
}

export function Thumbnail({ uri, size = 56 }: { uri: string | null; size?: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image source={buildImageSource(uri)} recyclingKey={uri} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" size={size * 0.4} color={colors.disabledText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.fill,
    overflow: "hidden",
  },
});
