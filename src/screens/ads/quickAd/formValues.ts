import type { AdDraft, AdQuote, PromotablePost, QuickAdSetup } from "../../../api/generated";
import { convertToAttachment, type Attachment, type MediaTarget } from "../../../utils/attachments";
import { formatAmount, parseAmount } from "../../../utils/numbers";

export interface QuickAdValues extends Required<Omit<AdDraft, "contentItemId" | "dailyBudget">> {
  source: "post" | "media";
  post: PromotablePost | null;
  attachments: Attachment[];
  /** As typed, in the user's language. */
  dailyBudgetText: string;
}

export interface StepProps {
  values: QuickAdValues;
  onChange(changes: Partial<QuickAdValues>): void;
  limits: QuickAdSetup["limits"];
  /** Holds only the errors that the user should see by now. */
  quote: AdQuote | undefined;
}

export const FEED_TARGET: MediaTarget = { format: "post", platforms: ["facebook", "instagram"] };

export const STEPS = [
  { name: "post", fields: ["text"] },
  { name: "audience", fields: ["destinationUrl", "privacyPolicyUrl", "isFinancingOffer"] },
  { name: "budget", fields: ["dailyBudget", "endDate"] },
  { name: "review", fields: [] },
] as const;

/** The index of the first step with an error, or -1. */
export function findInvalidStep(errors: AdQuote["fieldErrors"]): number {
  return STEPS.findIndex(({ fields }) =>
    fields.some((field) => errors.some((error) => error.field === field)),
  );
}

export function buildInitialValues(setup: QuickAdSetup, language: string): QuickAdValues {
  const { blocker, limits, media, dailyBudget, ...settings } = setup;
  return {
    ...settings,
    source: media ? "media" : "post",
    attachments: media ? [convertToAttachment(media)] : [],
    dailyBudgetText: formatAmount(dailyBudget, language),
  };
}

export function buildDraft(values: QuickAdValues, language: string): AdDraft {
  const { source, post, attachments, dailyBudgetText, ...settings } = values;
  return {
    ...settings,
    contentItemId: source === "post" ? post?.id : undefined,
    // The server answers an unreadable amount with the minimum, like any amount below it.
    dailyBudget: parseAmount(dailyBudgetText, language) ?? "0",
  };
}
