import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, typography } from "../constants/theme";
import { useCaptionCheck } from "../hooks/useCaptionCheck";
import { useFormat } from "../hooks/useFormat";
import { useServices } from "../services/AppServices";
import type { MediaTarget } from "../utils/attachments";
import type { TextRange } from "../utils/captionSpans";
import { AppText } from "./AppText";
import { CaptionText } from "./CaptionText";
import { Chip, ChipGroup } from "./Chip";
import { controlStyles, Field, type FieldProps } from "./Field";
import { Notice } from "./Notice";

interface Props extends FieldProps, MediaTarget {
  /** The editor owns its text, so that typing need not render the form. Reset it with `key`. */
  defaultValue: string;
  onChange(text: string): void;
  /** Called when the text starts or stops breaking a rule. Keep its identity stable. */
  onValidityChange?(isValid: boolean): void;
  /** Chips that insert their `text` at the cursor. */
  snippets?: { label: string; text: string }[];
}

/** A caption field with a counter, which highlights banned words while the user types. */
export function CaptionEditor(props: Props): ReactElement {
  const { defaultValue, onChange, onValidityChange, format, error, snippets } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { RichTextInput } = useServices();
  const [text, setText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  const selection = useRef<TextRange>({ start: defaultValue.length, end: defaultValue.length });
  // Set only to move the cursor behind a snippet. A controlled selection disturbs typing.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();
  const { highlights, messages, maxLength } = useCaptionCheck(text, props);
  const isValid = messages.length === 0;
  const label = props.label ?? t("composer.caption.label");

  useEffect(() => onValidityChange?.(isValid), [isValid, onValidityChange]);

  function changeText(newText: string): void {
    setText(newText);
    setForcedSelection(undefined);
    onChange(newText);
  }

  function insertSnippet(snippet: string): void {
    const { start, end } = selection.current;
    changeText(text.slice(0, start) + snippet + text.slice(end));
    selection.current = { start: start + snippet.length, end: start + snippet.length };
    setForcedSelection(selection.current);
  }

  return (
    <Field
      label={label}
      hint={format === "story" ? t("composer.caption.storyHint") : props.hint}
      error={isValid ? error : undefined}
    >
      <View
        style={[
          styles.box,
          isFocused && controlStyles.focused,
          (!isValid || !!error) && controlStyles.invalid,
        ]}
      >
        <RichTextInput
          aria-label={label}
          placeholder={t("composer.caption.placeholder")}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          value={text}
          onChangeText={changeText}
          selection={forcedSelection}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
            setForcedSelection(undefined);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        >
          <CaptionText variant="bodyLarge" text={text} highlights={highlights} />
        </RichTextInput>
        <AppText
          variant="caption"
          color={text.length > maxLength ? colors.error : colors.secondaryText}
          style={styles.counter}
        >
          {formatNumber(text.length)} / {formatNumber(maxLength)}
        </AppText>
      </View>
      {snippets && (
        <ChipGroup>
          {snippets.map((snippet) => (
            <Chip
              key={snippet.text}
              icon="add"
              label={snippet.label}
              onPress={() => insertSnippet(snippet.text)}
            />
          ))}
        </ChipGroup>
      )}
      {messages.map((message) => (
        <Notice key={message} message={message} />
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.bodyLarge,
    minHeight: 132,
    // A longer caption scrolls inside the field, which keeps the cursor above the keyboard.
    maxHeight: 200,
    padding: spacing.md,
    color: colors.text,
    textAlignVertical: "top",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  counter: { alignSelf: "flex-end", paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
