import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useSendBrandPost, useValidateBrandPost } from "../../../api/brandPosts";
import { parseApiError } from "../../../api/errors";
import type { BrandPostDetail, FieldError } from "../../../api/generated";
import { usePendingImport } from "../../../hooks/usePendingImport";
import { useLocalTime } from "../../../hooks/useToday";
import { appendAttachments, conformAttachments } from "../../../utils/attachments";
import { buildFields, createFormValues, getStepIndex, STEPS, type FormValues } from "./formValues";

const MISSING_TITLE: FieldError = { field: "title", code: "required", params: {} };

/** The form's values and its current step. The server validates each step before the next. */
export function useBrandPostForm() {
  const [id] = useState(randomUUID);
  const currentLocalTime = useLocalTime();
  const [values, setValues] = useState(() => createFormValues(currentLocalTime));
  const [stepIndex, setStepIndex] = useState(0);
  const [errors, setErrors] = useState<FieldError[]>([]);
  const validate = useValidateBrandPost();
  const send = useSendBrandPost();
  const importProps = usePendingImport((added) => {
    setErrors([]);
    setValues((previous) => ({
      ...previous,
      attachments: appendAttachments(previous.attachments, added, previous),
    }));
  });

  function changeValues(changes: Partial<FormValues>): void {
    setErrors([]);
    setValues((previous) => {
      const next = { ...previous, ...changes };
      return { ...next, attachments: conformAttachments(next.attachments, next) };
    });
  }

  /** Opens `targetIndex`, or the first earlier step that has one of `fieldErrors`. */
  function openStep(targetIndex: number, fieldErrors: FieldError[] = []): void {
    const blockingErrors = fieldErrors.filter((error) => getStepIndex(error) < targetIndex);
    setErrors(blockingErrors);
    setStepIndex(Math.min(targetIndex, ...blockingErrors.map(getStepIndex)));
  }

  function showRequestError(error: unknown): void {
    const { code, params, fieldErrors } = parseApiError(error);
    if (fieldErrors.length > 0) {
      openStep(STEPS.length, fieldErrors);
    } else {
      setErrors([{ field: "request", code, params }]);
    }
  }

  function openNextStep(): void {
    const titleErrors = values.title.trim() === "" ? [MISSING_TITLE] : [];
    validate.mutate(
      { body: buildFields(values) },
      {
        onSuccess: ({ fieldErrors }) => openStep(stepIndex + 1, [...titleErrors, ...fieldErrors]),
        onError: showRequestError,
      },
    );
  }

  function sendPost(onSuccess: (post: BrandPostDetail) => void): void {
    const body = { ...buildFields(values), id, title: values.title };
    send.mutate({ body }, { onSuccess, onError: showRequestError });
  }

  const isPending = validate.isPending || send.isPending;
  return {
    values,
    errors,
    stepIndex,
    isPending,
    importProps,
    changeValues,
    openStep,
    openNextStep,
    sendPost,
  };
}
