// Each language is named in itself, so that a user can find theirs from the other.
export const LANGUAGES = [
  { language: "en", name: "English" },
  { language: "tr", name: "Türkçe" },
] as const;
