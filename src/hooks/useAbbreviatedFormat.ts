import type { NumericValue } from "../utils/numbers";
import { useFormat } from "./useFormat";

/** Formatters that give the exact value if it has at most `maxLength` characters, else "1.2M". */
export function useAbbreviatedFormat(maxLength: number) {
  const format = useFormat();
  const selectText = (exactText: string, compactText: string) =>
    exactText.length <= maxLength ? exactText : compactText;
  return {
    formatNumber: (value: NumericValue) =>
      selectText(format.formatNumber(value), format.formatCompactNumber(value)),
    formatMoney: (value: NumericValue) =>
      selectText(format.formatMoney(value), format.formatCompactMoney(value)),
  };
}
