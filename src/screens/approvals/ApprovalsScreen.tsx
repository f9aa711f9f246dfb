import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useApprovals, usePendingApprovalCounts } from "../../api/approvals";
import type { ApprovalEntry, ApprovalSubjectType } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { TabHeader } from "../../components/Header";
import { Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { RegionSelector } from "../../components/RegionSelector";
import { BrandRulesSheet } from "../../components/review/BrandRulesSheet";
import { DecisionButtons } from "../../components/review/DecisionButtons";
import { PreviewSkeleton } from "../../components/review/PreviewSkeleton";
import { RejectSheet } from "../../components/review/RejectSheet";
import { useReview, type ReviewResult } from "../../components/review/useReview";
import { Screen } from "../../components/Screen";
import { StatusTabs } from "../../components/StatusTabs";
import { spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useSelectedRegion } from "../../stores/region";
import { ApprovalCard } from "./ApprovalCard";
import { ApprovalRow } from "./ApprovalRow";
import { ResultSheet } from "./ResultSheet";
import { SelectableRow } from "./SelectableRow";
import { useSelection } from "./useSelection";

const TABS = ["content", "ad", "decided"] as const;

type Tab = ApprovalSubjectType | "decided";

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const regionId = useSelectedRegion()?.id;
  const [tab, setTab] = useState<Tab>("content");
  const [results, setResults] = useState<ReviewResult[]>([]);
  const [isRulesOpen, setIsRulesOpen] = useState(false);
  const isDecidedTab = tab === "decided";
  const counts = usePendingApprovalCounts(regionId).data;
  const query = useApprovals({
    regionId,
    decided: isDecidedTab,
    subjectType: isDecidedTab ? undefined : tab,
  });
  const pendingEntries = (!isDecidedTab && query.data?.pages.flatMap((page) => page.items)) || [];
  const selection = useSelection(pendingEntries);
  const review = useReview((newResults) => {
    selection.endSelection();
    setResults(newResults);
  });

  function selectTab(value: Tab): void {
    selection.endSelection();
    setTab(value);
  }

  function formatTabLabel(value: Tab): string {
    const label = t(`approvals.tabs.${value}`);
    const count = value === "decided" ? 0 : counts?.[value];
    return count ? `${label} ${formatNumber(count)}` : label;
  }

  function renderEntry(entry: ApprovalEntry): ReactElement {
    if (isDecidedTab) {
      return <ApprovalRow entry={entry} showsDealer />;
    }
    return selection.isActive ? (
      <SelectableRow
        entry={entry}
        isSelected={selection.isSelected(entry)}
        onToggle={() => selection.toggleEntry(entry)}
      />
    ) : (
      <ApprovalCard entry={entry} review={review} onOpenRules={() => setIsRulesOpen(true)} />
    );
  }

  const header = (
    <>
      <Row style={styles.header}>
        <TabHeader title={t("tabs.Approvals")} />
        <Row style={styles.headerActions}>
          <RegionSelector />
          {selection.isActive ? (
            <Button variant="text" label={t("common.cancel")} onPress={selection.endSelection} />
          ) : (
            <Button
              variant="text"
              label={t("approvals.select")}
              disabled={pendingEntries.length === 0}
              onPress={selection.startSelection}
            />
          )}
        </Row>
      </Row>
      <StatusTabs
        tabs={TABS.map((value) => ({ value, label: formatTabLabel(value) }))}
        value={tab}
        onChange={selectTab}
      />
    </>
  );
  const footer = selection.isActive && (
    <>
      <Row style={styles.selectionSummary}>
        <AppText variant="label">
          {t("approvals.selectedCount", { number: selection.targets.length })}
        </AppText>
        <Button variant="text" label={t("approvals.selectAll")} onPress={selection.selectAll} />
      </Row>
      <DecisionButtons review={review} targets={selection.targets} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PagedList
        key={`${tab}:${regionId}:${selection.isActive}`}
        query={query}
        renderItem={renderEntry}
        skeleton={isDecidedTab ? undefined : <PreviewSkeleton />}
        empty={{
          icon: isDecidedTab ? "file-tray-outline" : "checkmark-done",
          tone: isDecidedTab ? "neutral" : "success",
          title: t(`approvals.empty.${tab}.title`),
          message: t(`approvals.empty.${tab}.message`),
          action: {
            variant: "secondary",
            label: t(isDecidedTab ? "approvals.showQueue" : "approvals.showDecided"),
            onPress: () => selectTab(isDecidedTab ? "content" : "decided"),
          },
        }}
      />
      <RejectSheet review={review} />
      <ResultSheet results={results} onClose={() => setResults([])} />
      <BrandRulesSheet isOpen={isRulesOpen} onClose={() => setIsRulesOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text the actions wrap below the title, so that the region's name stays readable.
  header: { flexWrap: "wrap", gap: 0, paddingRight: spacing.lg },
  headerActions: { flexGrow: 1, flexShrink: 1, justifyContent: "flex-end" },
  selectionSummary: { justifyContent: "space-between", marginVertical: -spacing.sm },
});
