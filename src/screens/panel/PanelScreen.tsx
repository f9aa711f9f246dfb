import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePanelDealers, usePanelTotals } from "../../api/dashboards";
import type { PanelFilter, PanelSort } from "../../api/generated";
import type { EmptyStateProps } from "../../components/EmptyState";
import { SettingsButton, TabHeader } from "../../components/Header";
import { Column, Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { RegionSelector } from "../../components/RegionSelector";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/TextField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useAppNavigation } from "../../navigation/routes";
import { useSelectedRegion } from "../../stores/region";
import { useProfile } from "../../stores/session";
import { SuspensionBanner } from "../suspensions/SuspensionBanner";
import { DealerCard } from "./DealerCard";
import { FilterChips, SortButton } from "./PanelControls";
import { DealerListSkeleton } from "./PanelSkeleton";
import { TotalsCard } from "./TotalsCard";

export function PanelScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useProfile();
  const regionId = useSelectedRegion()?.id;
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<PanelFilter>();
  const [sort, setSort] = useState<PanelSort>("name");
  const totals = usePanelTotals(regionId);
  const dealers = usePanelDealers({ regionId, search: useDebouncedValue(search), filter, sort });

  function getEmptyState(): EmptyStateProps {
    if (search !== "" || filter) {
      const clearFilters = () => {
        setSearch("");
        setFilter(undefined);
      };
      return {
        icon: "search-outline",
        title: t("common.dealerPicker.emptyTitle"),
        message: t("panel.noMatch"),
        action: { label: t("panel.showAll"), variant: "secondary", onPress: clearFilters },
      };
    }
    const addDealers = { label: t("panel.empty.add"), onPress: () => navigation.navigate("Admin") };
    return {
      icon: "storefront-outline",
      title: t("panel.empty.title"),
      message: t("panel.empty.message"),
      action: role === "hq_admin" ? addDealers : undefined,
    };
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t("home.title")}
          subtitle={totals.data ? t("panel.dealerCount", { count: totals.data.dealerCount }) : " "}
        >
          <RegionSelector />
          <SettingsButton />
        </TabHeader>
      }
    >
      <SuspensionBanner />
      <PagedList
        query={{ ...dealers, refetch: () => Promise.all([totals.refetch(), dealers.refetch()]) }}
        header={
          <>
            <TotalsCard totals={totals.data} isLoading={totals.isLoading} />
            <Column gap="xs">
              <Row gap="xs">
                <Column fill>
                  <SearchField
                    label={t("common.dealerPicker.search")}
                    value={search}
                    onChangeText={setSearch}
                  />
                </Column>
                <SortButton value={sort} onChange={setSort} />
              </Row>
              <FilterChips totals={totals.data} value={filter} onChange={setFilter} />
            </Column>
          </>
        }
        renderItem={(dealer) => (
          <DealerCard
            dealer={dealer}
            onPress={() => navigation.navigate("DealerHome", { dealerId: dealer.id })}
          />
        )}
        skeleton={<DealerListSkeleton />}
        empty={getEmptyState()}
      />
    </Screen>
  );
}
