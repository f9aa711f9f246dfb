import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAd } from "../../api/ads";
import { isAccessLost } from "../../api/errors";
import { StackHeader } from "../../components/Header";
import { OfflineHint } from "../../components/OfflineHint";
import { QueryView } from "../../components/QueryView";
import { PreviewSkeleton } from "../../components/review/PreviewSkeleton";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { StatusTabs } from "../../components/StatusTabs";
import type { ScreenProps } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { AdActions, listActions } from "./AdActions";
import { hasResults } from "./AdFigures";
import { AdOverview } from "./AdOverview";
import { AdReviewerActions, isAwaitingDecision } from "./AdReviewerActions";
import { AdSkeleton } from "./AdSkeleton";
import { EditBudgetSheet } from "./EditBudgetSheet";
import { LeadList } from "./LeadList";

export function AdDetailScreen({ route }: ScreenProps<"AdDetail">): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const query = useAd(route.params.adId);
  const [tab, setTab] = useState<"overview" | "leads">("overview");
  const [isEditingBudget, setIsEditingBudget] = useState(false);
  const ad = isAccessLost(query.error) ? undefined : query.data;
  const hasLeadsTab = role === "dealer" && ad?.objective === "leads" && hasResults(ad);
  const showsLeads = hasLeadsTab && tab === "leads";
  const actions = ad && !showsLeads ? listActions(ad, role) : [];
  const canDecide = role !== "dealer" && !!ad && isAwaitingDecision(ad);

  return (
    <Screen
      header={
        <>
          <StackHeader title={t("ads.detail.title")} />
          {hasLeadsTab && (
            <StatusTabs<typeof tab>
              tabs={[
                { value: "overview", label: t("ads.detail.overview") },
                { value: "leads", label: `${t("ads.leads.title")} (${ad.leadCount})` },
              ]}
              value={tab}
              onChange={setTab}
            />
          )}
        </>
      }
      footer={
        ad &&
        (canDecide || actions.length > 0) && (
          <>
            {canDecide ? <AdReviewerActions ad={ad} /> : <OfflineHint />}
            {actions.length > 0 && (
              <AdActions
                ad={ad}
                actions={actions}
                variant={ad.canRetry ? "primary" : "secondary"}
                onEditBudget={() => setIsEditingBudget(true)}
              />
            )}
          </>
        )
      }
    >
      {showsLeads ? (
        <LeadList adId={ad.id} />
      ) : (
        <ScreenScrollView onRefresh={query.refetch}>
          <QueryView
            query={query}
            skeleton={
              <>
                <AdSkeleton cardCount={1} />
                <PreviewSkeleton />
              </>
            }
          >
            {(loadedAd) => <AdOverview ad={loadedAd} />}
          </QueryView>
        </ScreenScrollView>
      )}
      <EditBudgetSheet
        ad={isEditingBudget ? ad : undefined}
        onClose={() => setIsEditingBudget(false)}
      />
    </Screen>
  );
}
