import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useExport, useExportFile } from "../../api/reports";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import type { ScreenProps } from "../../navigation/routes";
import { useServices } from "../../services/AppServices";
import { useShareExport } from "./useShareExport";

export function PdfScreen({ route }: ScreenProps<"ReportPdf">): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const exportQuery = useExport(route.params.exportId);
  const detail = exportQuery.data;
  const file = useExportFile(detail);
  const uri = file.data;
  const shareExport = useShareExport();
  const [isUnreadable, setIsUnreadable] = useState(false);

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={460} />
    </Skeleton>
  );
  return (
    <Screen
      header={<StackHeader title={t("reports.viewer.title")} />}
      footer={
        detail &&
        uri && (
          <Button
            icon="share-outline"
            label={t("reports.export.share")}
            isLoading={shareExport.isPending}
            onPress={() => shareExport.mutate({ uri, detail })}
          />
        )
      }
    >
      {uri && !isUnreadable ? (
        <PdfView uri={uri} onError={() => setIsUnreadable(true)} />
      ) : (
        <ScreenScrollView>
          <QueryView<unknown> query={detail ? file : exportQuery} skeleton={skeleton}>
            {() => (
              <EmptyState
                icon="document-text-outline"
                tone="neutral"
                title={t("reports.viewer.unreadableTitle")}
                message={t("reports.viewer.unreadableMessage")}
              />
            )}
          </QueryView>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
