import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { MediaFile } from "../../api/generated";
import { CaptionText } from "../../components/CaptionText";
import { Card } from "../../components/Card";
import { MediaCarousel } from "../../components/MediaCarousel";
import { spacing } from "../../constants/theme";

export function AdCreative({ media, text }: { media: MediaFile; text: string }): ReactElement {
  return (
    <Card isFlush>
      <MediaCarousel media={[media]} />
      {text !== "" && <CaptionText text={text} style={styles.text} />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { padding: spacing.md } });
