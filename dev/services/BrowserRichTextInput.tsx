import type { ReactElement } from "react";
import { StyleSheet, Text, TextInput, View } from "react-native";
import { colors } from "../../src/constants/theme";
import type { RichTextInputProps } from "../../src/services/RichTextInput";

/** A textarea cannot style its text, so a transparent one lies over the styled copy. */
export function BrowserRichTextInput({
  children,
  style,
  ...props
}: RichTextInputProps): ReactElement {
  const inputColors = { color: colors.transparent, caretColor: colors.text };
  return (
    <View>
      <Text aria-hidden style={[style, styles.growing]}>
        {children}
        {"\u200B"}
      </Text>
      <TextInput
        {...props}
        multiline
        style={[style, StyleSheet.absoluteFill, styles.growing, inputColors]}
      />
    </View>
  );
}

// The two layers cannot scroll together, so the field grows with its text.
const styles = StyleSheet.create({ growing: { maxHeight: 100_000 } });
