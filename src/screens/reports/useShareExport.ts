import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { ExportDetail } from "../../api/generated";
import { useServices } from "../../services/AppServices";
import { showSnackbar } from "../../stores/feedback";

export function useShareExport() {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: ({ uri, detail }: { uri: string; detail: ExportDetail }) =>
      shareSheet.shareFile(uri, detail.format, detail.fileName),
    meta: { hasInlineError: true },
    onError: () => showSnackbar(t("reports.export.shareFailed"), { isError: true }),
  });
}
