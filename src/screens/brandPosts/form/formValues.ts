import { translateErrorCode } from "../../../api/errors";
import type {
  BrandPostPreviewRequest,
  ContentFormat,
  Distribution,
  FieldError,
  Platform,
} from "../../../api/generated";
import type { ImportProps } from "../../../hooks/usePendingImport";
import type { Attachment } from "../../../utils/attachments";
import { suggestLocalTime } from "../../../utils/suggestLocalTime";

export interface FormValues {
  title: string;
  format: ContentFormat;
  attachments: Attachment[];
  caption: string;
  platforms: Platform[];
  regionIds: string[];
  dealerIds: string[];
  distribution: Distribution;
  scheduledLocalTime: string;
  expiresOn: string | null;
}

export interface StepProps {
  values: FormValues;
  errors: FieldError[];
  importProps: ImportProps;
  onChange(changes: Partial<FormValues>): void;
}

export const STEPS = ["media", "caption", "audience", "review"] as const;

const FIELDS_BY_STEP = [
  ["title", "mediaIds"],
  ["caption", "platforms"],
  ["audience", "scheduledLocalTime", "expiresOn"],
];

export function createFormValues(currentLocalTime: string): FormValues {
  return {
    title: "",
    format: "post",
    attachments: [],
    caption: "",
    platforms: ["instagram", "facebook"],
    regionIds: [],
    dealerIds: [],
    distribution: "offer",
    scheduledLocalTime: suggestLocalTime(currentLocalTime),
    expiresOn: null,
  };
}

export function buildFields({
  title: _title,
  attachments,
  ...values
}: FormValues): BrandPostPreviewRequest {
  return { ...values, mediaIds: attachments.map(({ id }) => id) };
}

/** The index of the step that displays `error`. The last step displays any other error. */
export function getStepIndex(error: FieldError): number {
  const [field = ""] = error.field.split(".");
  const index = FIELDS_BY_STEP.findIndex((fields) => fields.includes(field));
  return index === -1 ? STEPS.length - 1 : index;
}

export function describeFieldError(errors: FieldError[], field: string): string | undefined {
  const error = errors.find((entry) => entry.field === field);
  return error && translateErrorCode(error);
}
