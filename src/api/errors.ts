import { isAxiosError } from "axios";
import type { FieldValues, Path, UseFormSetError } from "react-hook-form";
import { i18n } from "../i18n";
import { showSnackbar } from "../stores/feedback";
import type { ErrorResponse, FieldError } from "./generated";

export function parseApiError(error: unknown): ErrorResponse {
  if (isAxiosError<ErrorResponse>(error) && error.response?.data.code) {
    return error.response.data;
  }
  const code = isAxiosError(error) ? "server_unreachable" : "internal_error";
  return { code, params: {}, fieldErrors: [] };
}

/** Cached data must not be shown for a record that was deleted or left the user's scope. */
export function isAccessLost(error: unknown): boolean {
  return ["not_found", "forbidden"].includes(parseApiError(error).code);
}

export function translateErrorCode({ code, params }: Pick<FieldError, "code" | "params">): string {
  return i18n.t(`errors.${code}`, {
    replace: params,
    defaultValue: i18n.t("errors.internal_error"),
  });
}

/** One sentence for the user. A field error is more specific than its response's code. */
export function describeError(error: unknown): string {
  const response = parseApiError(error);
  return translateErrorCode(response.fieldErrors[0] ?? response);
}

export function showError(error: unknown): void {
  showSnackbar(describeError(error), { isError: true });
}

/** Puts the server's errors beside `fields`, and any other error under `errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fields: Path<Values>[],
): void {
  const response = parseApiError(error);
  const errors = response.fieldErrors.length ? response.fieldErrors : [{ ...response, field: "" }];
  for (const fieldError of errors) {
    const field = fields.find((name) => name === fieldError.field.split(".")[0]);
    setError(field ?? "root", { message: translateErrorCode(fieldError) });
  }
}
