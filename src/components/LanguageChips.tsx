import type { ReactElement } from "react";
import type { Language } from "../api/generated";
import { LANGUAGES } from "../constants/languages";
import { Chip, ChipGroup } from "./Chip";

interface Props {
  value: string;
  onChange(language: Language): void;
}

export function LanguageChips({ value, onChange }: Props): ReactElement {
  return (
    <ChipGroup>
      {LANGUAGES.map(({ language, name }) => (
        <Chip
          key={language}
          label={name}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </ChipGroup>
  );
}
