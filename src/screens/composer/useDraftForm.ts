import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useContentValidation } from "../../api/content";
import { parseApiError } from "../../api/errors";
import type { FieldError } from "../../api/generated";
import { useUploadedMedia } from "../../hooks/useUploadedMedia";
import { editDraft, findDraft, useDraftStore } from "../../stores/drafts";
import { renewMissingMedia } from "../../stores/draftSync";
import { conformAttachments, type MediaTarget } from "../../utils/attachments";
import { buildContentFields, type DraftValues } from "../../utils/drafts";

export const STEPS = ["media", "caption", "schedule", "preview"] as const;
export type Step = (typeof STEPS)[number];

export interface DraftForm {
  draftId: string;
  /** `caption` is empty outside the preview step, so that typing does not render the form. */
  values: DraftValues;
  errors: FieldError[];
  isImporting: boolean;
  isUploaded: boolean;
  edit(changes: Partial<DraftValues>): void;
  /** Changes the format or the platforms, and crops the images to match. */
  changeTarget(changes: Partial<MediaTarget>): void;
}

export function getErrorStep({ field }: FieldError): Step {
  if (field.startsWith("mediaIds")) {
    return "media";
  }
  return field === "caption" || field === "platforms" ? "caption" : "schedule";
}

export function useDraftForm(draftId: string, step: Step): DraftForm {
  const values = useDraftStore(
    useShallow(({ drafts }) => {
      const { caption, ...otherValues } = drafts[draftId]!.values;
      return { ...otherValues, caption: step === "preview" ? caption : "" };
    }),
  );
  const isImporting = useDraftStore(({ drafts }) => !!drafts[draftId]?.isImporting);
  const isUploaded = useUploadedMedia(values.attachments) !== null;
  const fields = useMemo(
    () => buildContentFields(isUploaded ? values : { ...values, attachments: [] }),
    [isUploaded, values],
  );
  const validation = useContentValidation(fields);
  const { error } = validation;
  useEffect(() => renewMissingMedia(draftId, fields.mediaIds, error), [draftId, fields, error]);

  const reportedErrors = validation.data?.fieldErrors ?? parseApiError(error).fieldErrors;
  const errors = validation.isPlaceholderData
    ? []
    : reportedErrors.filter((entry) => isUploaded || getErrorStep(entry) !== "media");

  function changeTarget(changes: Partial<MediaTarget>): void {
    const target = { ...findDraft(draftId)!.values, ...changes };
    editDraft(draftId, { ...changes, attachments: conformAttachments(target.attachments, target) });
  }

  return {
    draftId,
    values,
    errors,
    isImporting,
    isUploaded,
    edit: (changes) => editDraft(draftId, changes),
    changeTarget,
  };
}
