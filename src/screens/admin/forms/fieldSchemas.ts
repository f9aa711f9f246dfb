/** These convert typed text to the API's types. The limits are the server's, which reports them. */
import type { TFunction } from "i18next";
import { z } from "zod";
import { parseAmount } from "../../../utils/numbers";

export function parseCoordinate(text: string): number | null {
  return /^-?\d+([.,]\d+)?$/.test(text.trim()) ? Number(text.replace(",", ".")) : null;
}

export function buildFieldSchemas(t: TFunction, language: string) {
  const requiredText = z.string().trim().min(1, t("errors.required"));
  return {
    requiredText,
    optionalText: z
      .string()
      .trim()
      .transform((text) => text || null),
    email: requiredText.pipe(z.email(t("errors.invalid_email"))),
    language: z.enum(["en", "tr"]),
    amount: requiredText
      .transform((text) => parseAmount(text, language))
      .pipe(z.string(t("errors.invalid_amount"))),
    coordinate: requiredText
      .transform(parseCoordinate)
      .pipe(z.number(t("admin.errors.invalid_coordinate"))),
  };
}
