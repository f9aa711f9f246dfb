/** Replaces the spaces in `text` with non-breaking spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}
