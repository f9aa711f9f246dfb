import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeError, parseApiError } from "../../../api/errors";
import { useConfirmImport, useImportLimits, usePreviewImport } from "../../../api/imports";
import { useServices } from "../../../services/AppServices";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The steps of an import: choose a file, preview it, confirm the preview. */
export function useImport() {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const limits = useImportLimits().data;
  const preview = usePreviewImport();
  const confirmation = useConfirmImport();
  const [pickerError, setPickerError] = useState<string>();
  const pickedFile = preview.variables;

  async function chooseFile(): Promise<void> {
    const file = await documentPicker.pickDocument().catch(() => {
      setPickerError(t("admin.import.pickerFailed"));
      return null;
    });
    if (!file) {
      return;
    }
    confirmation.reset();
    if (limits && (file.sizeBytes ?? 0) > limits.maxFileMegabytes * BYTES_PER_MEGABYTE) {
      preview.reset();
      setPickerError(t("admin.errors.import_file_too_large", { limit: limits.maxFileMegabytes }));
    } else {
      setPickerError(undefined);
      preview.mutate(file);
    }
  }

  function confirmPreview(): void {
    if (pickedFile && preview.data) {
      confirmation.mutate(
        { pickedFile, digest: preview.data.digest },
        {
          onError: (error) => {
            if (["import_outdated", "import_has_errors"].includes(parseApiError(error).code)) {
              preview.mutate(pickedFile);
            }
          },
        },
      );
    }
  }

  const requestError = preview.error ?? confirmation.error;
  return {
    limits,
    fileName: pickedFile?.name,
    preview: preview.data,
    result: confirmation.data,
    errorMessage: pickerError ?? (requestError ? describeError(requestError) : undefined),
    isReading: preview.isPending,
    isConfirming: confirmation.isPending,
    chooseFile,
    confirmPreview,
  };
}
