import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdBudget, useAds } from "../../api/ads";
import type { AdGroup } from "../../api/generated";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { SettingsButton, TabHeader } from "../../components/Header";
import { OfflineHint } from "../../components/OfflineHint";
import { PagedList } from "../../components/PagedList";
import { RegionSelector } from "../../components/RegionSelector";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { StatusTabs } from "../../components/StatusTabs";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { useSelectedRegion } from "../../stores/region";
import { useProfile } from "../../stores/session";
import { AdCard } from "./AdCard";
import { BudgetCard } from "./BudgetCard";
import { EditBudgetSheet } from "./EditBudgetSheet";

const GROUPS: AdGroup[] = ["running", "pending", "ended"];

export function AdsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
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
  const hasAge = group === "running" && updatedAt !== undefined;
  const quickAd = {
    label: t("ads.quickAd.title"),
    icon: "flash",
    disabled: !isOnline,
    onPress: () => navigation.navigate("QuickAd"),
  } as const;

  function refetchWithBudget() {
    void budget.refetch();
    return query.refetch();
  }

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t("ads.title")}
            subtitle={hasAge ? t("time.updated", { age: formatAge(updatedAt) }) : undefined}
          >
            {isDealer ? <Chip isSelected {...quickAd} /> : <RegionSelector />}
            <SettingsButton />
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
            {budget.data && <BudgetCard budget={budget.data} />}
            {budget.isLoading && (
              <Skeleton>
                <SkeletonBlock height={104} />
              </Skeleton>
            )}
            {!isDealer && (
              <Button
                variant="secondary"
                icon="wallet-outline"
                label={t("ads.caps.title")}
                onPress={() => navigation.navigate("BudgetCaps")}
              />
            )}
            <OfflineHint />
          </>
        }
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
