export const MISSING_VALUE = "—";

export type NumericValue = number | string | null | undefined;

const CURRENCY_SYMBOLS: Record<string, string> = {
  TRY: "₺",
  USD: "$",
  EUR: "€",
  GBP: "£",
  JPY: "¥",
};

// Hermes does not support Intl's compact notation.
const COMPACT_UNITS = [
  { size: 1e9, en: "B", tr: "\u00A0Mr" },
  { size: 1e6, en: "M", tr: "\u00A0Mn" },
  { size: 1e3, en: "K", tr: "\u00A0B" },
];

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: NumericValue,
  language: string,
  minimumFractionDigits = 0,
  maximumFractionDigits = minimumFractionDigits,
): string {
  if (value === null || value === undefined) {
    return MISSING_VALUE;
  }
  const key = `${language}:${minimumFractionDigits}:${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(Number(value));
}

/** At most three significant digits: 1.84M, 48.2K, 412K. */
export function formatCompactNumber(value: NumericValue, language: string): string {
  const rounded = Number(Number(value).toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => rounded >= size);
  if (!unit) {
    return formatNumber(value, language);
  }
  return (
    formatNumber(rounded / unit.size, language, 0, 2) + (language === "tr" ? unit.tr : unit.en)
  );
}

/** A money amount without its currency. Whole amounts have no decimals. */
export function formatAmount(value: NumericValue, language: string): string {
  return formatNumber(value, language, Number.isInteger(Number(value)) ? 0 : 2);
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`;
}

export function prefixCurrency(formattedAmount: string, currency: string): string {
  return formattedAmount === MISSING_VALUE
    ? MISSING_VALUE
    : getCurrencySymbol(currency) + formattedAmount;
}

/** `value` is a percentage: 4.7 gives "4.7%" in English and "%4,7" in Turkish. */
export function formatPercent(value: NumericValue, language: string): string {
  const number = formatNumber(value, language, 1);
  if (number === MISSING_VALUE) {
    return MISSING_VALUE;
  }
  return language === "tr" ? `%${number}` : `${number}%`;
}

const AMOUNT_PATTERNS = {
  en: /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  tr: /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
};
// The keypad offers the phone's decimal separator, which can differ from the app language's.
const UNGROUPED_AMOUNT_PATTERN = /^(\d+)[.,](\d{1,2})$/;

/** Converts a typed amount to the API's decimal string. Returns null if it is not an amount. */
export function parseAmount(text: string, language: string): string | null {
  const pattern = language === "tr" ? AMOUNT_PATTERNS.tr : AMOUNT_PATTERNS.en;
  const [, whole, fraction = ""] =
    pattern.exec(text.trim()) ?? UNGROUPED_AMOUNT_PATTERN.exec(text.trim()) ?? [];
  return whole ? `${whole.replace(/\D/g, "")}.${fraction.padEnd(2, "0")}` : null;
}
