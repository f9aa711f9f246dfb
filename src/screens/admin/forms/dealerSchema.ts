import type { TFunction } from "i18next";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type { AdminDealer, Profile } from "../../../api/generated";
import { formatAmount } from "../../../utils/numbers";
import { buildFieldSchemas } from "./fieldSchemas";

export const SECTORS = ["automotive", "retail"] as const;

export function buildDealerSchema(t: TFunction, language: string) {
  const { requiredText, optionalText, amount, coordinate } = buildFieldSchemas(t, language);
  return z.object({
    name: requiredText,
    regionId: requiredText,
    sector: z.enum(SECTORS),
    monthlyAdCap: amount,
    requiresApproval: z.boolean(),
    latitude: coordinate,
    longitude: coordinate,
    city: optionalText,
    timezone: requiredText,
    phone: optionalText,
    website: optionalText,
  });
}

type DealerSchema = ReturnType<typeof buildDealerSchema>;
export type DealerFormState = UseFormReturn<z.input<DealerSchema>, unknown, z.output<DealerSchema>>;

export function buildDealerValues(
  dealer: AdminDealer | undefined,
  profile: Profile,
  language: string,
): z.input<DealerSchema> {
  const onlyRegion = profile.regions.length === 1 ? profile.regions[0] : undefined;
  return {
    name: dealer?.name ?? "",
    regionId: dealer?.region.id ?? onlyRegion?.id ?? "",
    sector: dealer?.sector ?? "automotive",
    monthlyAdCap: dealer ? formatAmount(dealer.monthlyAdCap, language) : "",
    requiresApproval: dealer?.requiresApproval ?? true,
    latitude: String(dealer?.latitude ?? ""),
    longitude: String(dealer?.longitude ?? ""),
    city: dealer?.city ?? "",
    timezone: dealer?.timezone ?? profile.organization.timezone,
    phone: dealer?.phone ?? "",
    website: dealer?.website ?? "",
  };
}
