import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContentFormat } from "../api/generated";
import { AppText } from "./AppText";
import { Chip, ChipGroup } from "./Chip";
import { Column } from "./Layout";

const FORMATS = [
  { format: "post", icon: "grid-outline" },
  { format: "story", icon: "add-circle-outline" },
  { format: "reel", icon: "film-outline" },
] as const;

interface Props {
  value: ContentFormat;
  onChange(format: ContentFormat): void;
}

export function FormatField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" role="group" aria-label={t("composer.format.label")}>
      <ChipGroup>
        {FORMATS.map(({ format, icon }) => (
          <Chip
            key={format}
            icon={icon}
            label={t(`common.formats.${format}`)}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption" isSecondary>
        {t(`composer.format.hints.${value}`)}
      </AppText>
    </Column>
  );
}
