import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportCounts, ImportPreview } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { StackHeader } from "../../../components/Header";
import { Notice } from "../../../components/Notice";
import { OfflineHint } from "../../../components/OfflineHint";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { RowSkeleton } from "../../../components/Skeleton";
import { useAppNavigation } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { ImportCountsCard } from "./ImportCountsCard";
import { ImportInstructions } from "./ImportInstructions";
import { PreviewList } from "./PreviewList";
import { useImport } from "./useImport";

function isConfirmable({ errorCount, creations, updates }: ImportPreview): boolean {
  return errorCount === 0 && creations.length + updates.length > 0;
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { preview, result, errorMessage, isReading, isConfirming, ...flow } = useImport();
  const header = <StackHeader title={t("admin.import.title")} subtitle={flow.fileName} />;

  if (result) {
    return <ImportResult header={header} counts={result} />;
  }
  const canConfirm = preview !== undefined && isConfirmable(preview);
  const footer = (
    <>
      {errorMessage !== undefined && <Notice message={errorMessage} />}
      <OfflineHint />
      {canConfirm && (
        <Button
          label={t("admin.import.confirm")}
          disabled={!isOnline}
          isLoading={isConfirming}
          onPress={flow.confirmPreview}
        />
      )}
      <Button
        variant={canConfirm ? "text" : "primary"}
        icon="document-attach-outline"
        label={preview ? t("admin.import.chooseAnother") : t("admin.import.choose")}
        disabled={!isOnline || isConfirming}
        isLoading={isReading}
        onPress={flow.chooseFile}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {isReading && (
        <ScreenScrollView>
          <RowSkeleton />
        </ScreenScrollView>
      )}
      {preview && <PreviewList key={preview.digest + preview.errorCount} preview={preview} />}
      {!isReading && !preview && <ImportInstructions limits={flow.limits} />}
    </Screen>
  );
}

function ImportResult(props: { header: ReactElement; counts: ImportCounts }): ReactElement {
  const { header, counts } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t("admin.import.viewDealers")}
          onPress={() => navigation.popTo("AdminDealers")}
        />
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t("admin.import.doneTitle")}
          message={
            counts.createdUserCount > 0
              ? t("admin.import.doneWithInvitations")
              : t("admin.import.doneMessage")
          }
        />
        {Object.values(counts).some(Boolean) && <ImportCountsCard counts={counts} />}
      </ScreenScrollView>
    </Screen>
  );
}
