import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "../../../components/Field";
import { LanguageChips } from "../../../components/LanguageChips";
import { SwitchRow } from "../../../components/Menu";
import { FormTextField } from "../../../components/TextField";
import { colors } from "../../../constants/theme";

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function NameField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  return <FormTextField {...props} autoCapitalize="words" />;
}

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, "label"> & { readOnly?: boolean },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t("admin.fields.email")}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      style={props.readOnly && { color: colors.secondaryText }}
    />
  );
}

export function LanguageField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { value, onChange } = useController(props).field;
  return (
    <Field label={props.label} hint={props.hint}>
      <LanguageChips value={value} onChange={onChange} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { value, onChange } = useController(props).field;
  return (
    <SwitchRow label={props.label} description={props.hint} value={value} onChange={onChange} />
  );
}
