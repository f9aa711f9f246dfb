import type { ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";

export interface RichTextInputProps extends TextInputProps {
  value: string;
  /** `value` as nested Text elements. */
  children: ReactElement;
}

/** A native TextInput renders nested Text as attributed text, and forbids `value` beside it. */
export function NativeRichTextInput(props: RichTextInputProps): ReactElement {
  return <TextInput {...props} value={undefined} multiline />;
}
