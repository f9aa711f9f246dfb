import type { TFunction } from "i18next";
import type { Control } from "react-hook-form";
import { z } from "zod";
import type { AdminUser, Language } from "../../../api/generated";
import { ROLES } from "../roles";
import { buildFieldSchemas } from "./fieldSchemas";

export function buildUserSchema(t: TFunction, appLanguage: string) {
  const { requiredText, email, language } = buildFieldSchemas(t, appLanguage);
  return z.object({
    name: requiredText,
    email,
    language,
    role: z.enum(ROLES),
    dealerId: z.string().nullable(),
    regionIds: z.array(z.string()),
    active: z.boolean(),
  });
}

type UserSchema = ReturnType<typeof buildUserSchema>;
export type UserControl = Control<z.input<UserSchema>, unknown, z.output<UserSchema>>;

export function buildUserValues(
  user: AdminUser | undefined,
  language: Language,
): z.input<UserSchema> {
  return {
    name: user?.name ?? "",
    email: user?.email ?? "",
    language,
    role: user?.role ?? "dealer",
    dealerId: user?.dealer?.id ?? null,
    regionIds: user?.regions.map((region) => region.id) ?? [],
    active: user?.active ?? true,
  };
}
