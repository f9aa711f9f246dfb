export function getInitials(name: string, language: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0] ?? "")
    .join("")
    .toLocaleUpperCase(language);
}
