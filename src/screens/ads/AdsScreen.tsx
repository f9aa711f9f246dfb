import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdBudget, useAds } from "../../api/ads";
import type { AdGroup } from "../../api/generated";
import { Chip } from "../../components/Chip";
import { TabHeader } from "../../components/Header";
import { OfflineHint } from "../../components/OfflineHint";
import { PagedList } from "../../components/PagedList";
import { RegionSelector } from "../../components/RegionSelector";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { StatusTabs } from "../../components/StatusTabs";
import { useUpdatedLabel } from "../../hooks/useUpdatedLabel";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { useSelectedRegion } from "../../stores/region";
import { useProfile } from "../../stores/session";
import { AdCard } from "./AdCard";
import { AdSkeleton } from "./AdSkeleton";
import { BudgetCard } from "./BudgetCard";
import { EditBudgetSheet } from "./EditBudgetSheet";

const GROUPS: AdGroup[] = ["running", "pending", "ended"];

export function AdsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isDealer = useProfile().role === "dealer";
  const regionId = useSelectedRegion()?.id;
  const [group, setGroup] = useState<AdGroup>("running");
  const [editedAdId, setEditedAdId] = useState<string>();
  const query = useAds(group, regionId);
  const budget = useAdBudget(regionId);

  const ads = query.data?.pages.flatMap((page) => page.items) ?? [];
  // The oldest pull, so that no figure on the screen is older than the label says.
  const [updatedAt] = ads.flatMap((ad) => ad.resultsUpdatedAt ?? []).sort();
  const updatedLabel = useUpdatedLabel(group === "running" ? updatedAt : undefined);
  const quickAd = {
    label: t("ads.quickAd.title"),
    icon: "flash",
    disabled: !isOnline,
    onPress: () => navigation.navigate("QuickAd"),
  } as const;
  const openCaps = () => navigation.navigate("BudgetCaps");

  function refetchWithBudget() {
    void budget.refetch();
    return query.refetch();
  }

  return (
    <Screen
      header={
        <>
          <TabHeader title={t("ads.title")} subtitle={updatedLabel}>
            {isDealer ? <Chip isSelected {...quickAd} /> : <RegionSelector />}
          </TabHeader>
          <StatusTabs<AdGroup>
            tabs={GROUPS.map((value) => ({ value, label: t(`ads.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
    >
      <PagedList
        key={group}
        query={{ ...query, refetch: refetchWithBudget }}
        header={
          <>
            {budget.data && (
              <BudgetCard budget={budget.data} onOpenCaps={isDealer ? undefined : openCaps} />
            )}
            {budget.isLoading && (
              <Skeleton>
                <SkeletonBlock height={104} />
              </Skeleton>
            )}
            <OfflineHint />
          </>
        }
        skeleton={<AdSkeleton cardCount={3} />}
        renderItem={(ad) => <AdCard ad={ad} onEditBudget={() => setEditedAdId(ad.id)} />}
        empty={{
          icon: "megaphone-outline",
          title: t(`ads.list.emptyTitles.${group}`),
          message: t(isDealer ? "ads.list.emptyForDealer" : "ads.list.emptyForHeadquarters"),
          action: isDealer ? { ...quickAd, label: t("ads.list.createAd") } : undefined,
        }}
      />
      <EditBudgetSheet
        ad={ads.find((ad) => ad.id === editedAdId)}
        onClose={() => setEditedAdId(undefined)}
      />
    </Screen>
  );
}
