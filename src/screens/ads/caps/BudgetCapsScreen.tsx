import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAdBudget } from "../../../api/ads";
import { useDealerCaps } from "../../../api/budgetCaps";
import { Button } from "../../../components/Button";
import { StackHeader } from "../../../components/Header";
import { Row } from "../../../components/Layout";
import { OfflineHint } from "../../../components/OfflineHint";
import { PagedList } from "../../../components/PagedList";
import { RegionSelector } from "../../../components/RegionSelector";
import { Screen } from "../../../components/Screen";
import { SearchField } from "../../../components/TextField";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useIsOnline } from "../../../stores/connection";
import { useSelectedRegion } from "../../../stores/region";
import { toggleValue } from "../../../utils/toggleValue";
import { BudgetCard } from "../BudgetCard";
import { CapSheet, type CapTarget } from "./CapSheet";
import { DealerCapRow } from "./DealerCapRow";

export function BudgetCapsScreen(): ReactElement {
  const regionId = useSelectedRegion()?.id;
  // The key clears the selection, so that a bulk change cannot reach another region's dealers.
  return <RegionCaps key={regionId} regionId={regionId} />;
}

function RegionCaps({ regionId }: { regionId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [search, setSearch] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [target, setTarget] = useState<CapTarget>();
  const query = useDealerCaps(useDebouncedValue(search), regionId);
  const budget = useAdBudget(regionId).data;
  const hasSelection = selectedIds.length > 0;
  const count = hasSelection ? selectedIds.length : (budget?.dealerCount ?? 0);

  function openBulkChange(): void {
    setTarget(
      hasSelection ? { dealerIds: selectedIds, count } : { dealerIds: null, regionId, count },
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={t("ads.caps.title")}>
          <RegionSelector />
        </StackHeader>
      }
      footer={
        count > 0 &&
        (hasSelection || search === "") && (
          <>
            <OfflineHint />
            <Row align="stretch">
              {hasSelection && (
                <Button
                  variant="secondary"
                  label={t("common.cancel")}
                  onPress={() => setSelectedIds([])}
                  style={styles.cancelButton}
                />
              )}
              <Button
                fill
                variant={hasSelection ? "primary" : "secondary"}
                label={t(hasSelection ? "ads.caps.setForSelected" : "ads.caps.setForAll", {
                  count,
                })}
                disabled={!isOnline}
                onPress={openBulkChange}
              />
            </Row>
          </>
        )
      }
    >
      <PagedList
        query={query}
        header={
          <>
            {/* The field and its results stay above the keyboard and the footer on a short phone. */}
            <SearchField
              label={t("common.dealerPicker.search")}
              value={search}
              onChangeText={setSearch}
            />
            {budget && search === "" && <BudgetCard budget={budget} />}
          </>
        }
        renderItem={(dealer) => (
          <DealerCapRow
            dealer={dealer}
            isSelected={selectedIds.includes(dealer.id)}
            onToggle={() => setSelectedIds((ids) => toggleValue(ids, dealer.id))}
            onPress={() => setTarget({ dealerIds: [dealer.id], count: 1, dealer })}
          />
        )}
        empty={{
          icon: "search-outline",
          title: t("common.dealerPicker.emptyTitle"),
          message: t("common.dealerPicker.emptyMessage"),
        }}
      />
      <CapSheet
        target={target}
        onClose={() => setTarget(undefined)}
        onSaved={() => {
          setTarget(undefined);
          setSelectedIds([]);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cancelButton: { minWidth: 104 } });
