import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AuditLogEntry } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { LANGUAGES } from "../../constants/languages";
import { useFormat } from "../../hooks/useFormat";
import { admin } from "../../i18n/en/admin";
import { getTimezoneCity } from "../../utils/dates";
import { MISSING_VALUE } from "../../utils/numbers";

type FieldName = keyof typeof admin.fields;
type Props = Pick<AuditLogEntry, "values" | "previousValues">;

// The server stores the fields of a change without their order.
const FIELD_NAMES = Object.keys(admin.fields) as FieldName[];

/** One line per field: its new value, after the previous one if it had any. */
export function ValueChanges({ values, previousValues }: Props): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const displayNames: Partial<Record<FieldName, Record<string, string>>> = {
    role: t("common.roles", { returnObjects: true }),
    sector: t("admin.sectors", { returnObjects: true }),
    language: Object.fromEntries(LANGUAGES.map(({ language, name }) => [language, name])),
  };

  function formatValue(name: FieldName, value: string | boolean | null): string {
    if (typeof value === "boolean") {
      return value ? t("admin.yes") : t("admin.no");
    }
    if (!value) {
      return MISSING_VALUE;
    }
    if (name === "monthlyAdCap") {
      return formatMoney(value);
    }
    if (name === "timezone") {
      return getTimezoneCity(value, i18n.language);
    }
    return name.endsWith("Count") ? formatNumber(value) : (displayNames[name]?.[value] ?? value);
  }

  const changedNames = FIELD_NAMES.filter(
    (name) => (values[name] ?? null) !== (previousValues[name] ?? null),
  );
  if (changedNames.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      {changedNames.map((name) => {
        const previousValue = previousValues[name] ?? null;
        return (
          <AppText key={name} variant="caption" isSecondary>
            {t(`admin.fields.${name}`)}:{" "}
            {previousValue !== null && `${formatValue(name, previousValue)} →\u00A0`}
            <AppText variant="captionStrong">{formatValue(name, values[name] ?? null)}</AppText>
          </AppText>
        );
      })}
    </Column>
  );
}
