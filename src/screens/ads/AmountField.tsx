import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "../../components/TextField";
import { useProfile } from "../../stores/session";
import { getCurrencySymbol, parseAmount } from "../../utils/numbers";

// With separators and decimals, this keeps an amount within the server's nine whole digits.
const MAX_LENGTH = 12;

/** A money field that flags text which is not an amount in the user's language. */
export function AmountField(props: TextFieldProps & { value: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { currency } = useProfile().organization;
  const isMalformed = props.value !== "" && parseAmount(props.value, i18n.language) === null;
  return (
    <TextField
      prefix={getCurrencySymbol(currency)}
      keyboardType="decimal-pad"
      maxLength={MAX_LENGTH}
      selectTextOnFocus
      {...props}
      error={isMalformed ? t("errors.invalid_amount") : props.error}
    />
  );
}
