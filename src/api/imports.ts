import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "../services/AppServices";
import type { PickedDocument } from "../services/documentPicker";
import { confirmImport, previewImport } from "./generated";
import { getImportLimitsOptions } from "./generated/@tanstack/react-query.gen";
import { buildAuthorizedRequest } from "./httpClient";
import { buildMultipartOptions } from "./multipart";

// Covers the upload of 5 MB on a mobile connection.
const UPLOAD_TIMEOUT_MS = 120_000;

function buildUploadOptions<Body extends Record<string, string | Blob>>(body: Body) {
  return { ...buildMultipartOptions(body), timeout: UPLOAD_TIMEOUT_MS };
}

export function useImportLimits() {
  return useQuery(getImportLimitsOptions());
}

export function useShareImportTemplate() {
  const { t } = useTranslation();
  const { fileStore, shareSheet } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { url, headers } = buildAuthorizedRequest("/imports/template");
      const fileName = t("admin.import.templateFileName");
      const uri = await fileStore.downloadFile(url, fileName, headers);
      await shareSheet.shareFile(uri, "xlsx", fileName);
    },
    meta: { hasInlineError: true },
  });
}

export function usePreviewImport() {
  return useMutation({
    mutationFn: async (pickedFile: PickedDocument) =>
      (await previewImport(buildUploadOptions({ file: pickedFile.formPart }))).data,
    gcTime: 0,
    meta: { hasInlineError: true },
  });
}

export function useConfirmImport() {
  return useMutation({
    mutationFn: async ({ pickedFile, digest }: { pickedFile: PickedDocument; digest: string }) =>
      (await confirmImport(buildUploadOptions({ file: pickedFile.formPart, digest }))).data,
    meta: { invalidates: ["organization", "audit", "ads"], hasInlineError: true },
  });
}
