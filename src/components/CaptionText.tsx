import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { colors, tones } from "../constants/theme";
import { splitCaption, type TextRange } from "../utils/captionSpans";
import { AppText, type AppTextProps } from "./AppText";

interface Props extends Omit<AppTextProps, "children"> {
  text: string;
  /** Banned words, as the server reports them. */
  highlights?: TextRange[];
  /** Precedes the text in bold, as an account name does on Instagram. */
  author?: string;
}

/** A caption with its hashtags, mentions and banned words marked. */
export function CaptionText({ text, highlights = [], author, ...props }: Props): ReactElement {
  return (
    <AppText {...props}>
      {author !== undefined && <AppText variant="label">{author} </AppText>}
      {splitCaption(text, highlights).map((span, index) => (
        <Text key={index} testID={`caption-${span.kind}`} style={styles[span.kind]}>
          {span.text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  plain: {},
  tag: { color: colors.link },
  highlight: {
    color: tones.error.color,
    backgroundColor: tones.error.background,
    textDecorationLine: "underline",
  },
});
