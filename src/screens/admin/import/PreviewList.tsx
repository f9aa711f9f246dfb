import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { translateErrorCode } from "../../../api/errors";
import type { ImportCellError, ImportEntry, ImportPreview } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { IconCircle } from "../../../components/Icon";
import { Column, Row } from "../../../components/Layout";
import { Notice } from "../../../components/Notice";
import { StatusTabs } from "../../../components/StatusTabs";
import { spacing } from "../../../constants/theme";
import { ValueChanges } from "../ValueChanges";
import { ImportCountsCard } from "./ImportCountsCard";

const TABS = ["errors", "creations", "updates"] as const;
const SUBJECT_ICONS = {
  region: "map-outline",
  dealer: "storefront-outline",
  user: "person-outline",
} as const;

export function PreviewList({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const tabs = TABS.filter((name) => preview[name].length > 0);
  const [tab, setTab] = useState(tabs.at(0));
  const hasSummary = !!tab || preview.ignoredColumns.length > 0;
  const getCount = (name: (typeof TABS)[number]) =>
    name === "errors" ? preview.errorCount : preview[name].length;
  return (
    <>
      {tab && (
        <StatusTabs
          tabs={tabs.map((value) => ({
            value,
            label: t(`admin.import.tabs.${value}`, { total: getCount(value) }),
          }))}
          value={tab}
          onChange={(value) => setTab(value)}
        />
      )}
      <FlashList<ImportCellError | ImportEntry>
        key={tab}
        data={tab ? preview[tab] : []}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {"code" in item ? <ErrorCard error={item} /> : <EntryCard entry={item} />}
          </View>
        )}
        ListHeaderComponent={
          hasSummary ? <PreviewSummary preview={preview} hasRows={!!tab} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t("admin.import.unchangedTitle")}
            message={t("admin.import.unchangedMessage")}
          />
        }
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function PreviewSummary(props: { preview: ImportPreview; hasRows: boolean }): ReactElement {
  const { errorCount, errors, ignoredColumns, counts } = props.preview;
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.row}>
      {errorCount > 0 && <Notice message={t("admin.errors.import_has_errors")} />}
      {errorCount > errors.length && (
        <Notice tone="neutral" message={t("admin.import.firstErrors", { total: errors.length })} />
      )}
      {errorCount === 0 && props.hasRows && <ImportCountsCard counts={counts} />}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t("admin.import.ignoredColumns", {
            names: ignoredColumns.map((name) => `“${name}”`).join(", "),
          })}
        />
      )}
    </Column>
  );
}

function ErrorCard({ error }: { error: ImportCellError }): ReactElement {
  const { t } = useTranslation();
  const { row, column, columnTitle, columnLetter, value } = error;
  // A required column can be missing from the file, and then has no title there.
  const requiredColumnTitles: Record<string, string> = t("admin.import.columns", {
    returnObjects: true,
  });
  const position = [
    t("admin.import.row", { row }),
    columnLetter && t("admin.import.column", { letter: columnLetter }),
    columnTitle ?? (column && requiredColumnTitles[column]),
  ];
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle name="alert-circle-outline" tone="error" />
        <Column fill gap="xs">
          <AppText variant="label">{position.filter(Boolean).join(" · ")}</AppText>
          {value !== "" && <AppText>“{value}”</AppText>}
          <AppText isSecondary>{translateErrorCode(error)}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

function EntryCard({ entry }: { entry: ImportEntry }): ReactElement {
  const { t } = useTranslation();
  const isUpdate = Object.keys(entry.previousValues).length > 0;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle name={SUBJECT_ICONS[entry.subject]} tone={isUpdate ? "info" : "success"} />
        <Column fill gap="xs">
          <AppText variant="label">{entry.name}</AppText>
          <AppText variant="caption" isSecondary>
            {t(`admin.import.subjects.${entry.subject}`)} ·{" "}
            {t("admin.import.row", { row: entry.row })}
          </AppText>
          <ValueChanges values={entry.values} previousValues={entry.previousValues} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { paddingBottom: spacing.md },
});
