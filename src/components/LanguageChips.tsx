import type { ReactElement } from "react";
import type { Language } from "../api/generated";
import { Chip, ChipGroup } from "./Chip";

// Each language is named in itself, so that a user can find theirs from the other.
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", tr: "Türkçe" };

interface Props {
  value: string;
  onChange(language: Language): void;
}

export function LanguageChips({ value, onChange }: Props): ReactElement {
  return (
    <ChipGroup>
      {(["en", "tr"] as const).map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </ChipGroup>
  );
}
