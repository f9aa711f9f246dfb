import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useActiveSuspensions,
  useAdSuspensionProgress,
  usePastSuspensions,
} from "../../api/suspensions";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { OfflineHint } from "../../components/OfflineHint";
import { PagedList } from "../../components/PagedList";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { StatusTabs } from "../../components/StatusTabs";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { AdProgressCard } from "./AdProgressCard";
import { SuspensionCard } from "./SuspensionCard";

const TABS = ["current", "history"] as const;
type Tab = (typeof TABS)[number];

export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<Tab>("current");
  const isNetworkSuspended = useActiveSuspensions({}).data?.items.some(({ region }) => !region);
  return (
    <Screen
      header={
        <>
          <StackHeader title={t("suspensions.title")} />
          <StatusTabs<Tab>
            tabs={TABS.map((value) => ({ value, label: t(`suspensions.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      footer={
        <>
          <OfflineHint />
          <Button
            icon="pause"
            variant={isNetworkSuspended ? "secondary" : "primary"}
            label={t(isNetworkSuspended ? "suspensions.suspendRegion" : "suspensions.suspend")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("Suspend")}
          />
        </>
      }
    >
      {tab === "current" ? <CurrentSuspensions /> : <PastSuspensions />}
    </Screen>
  );
}

function CurrentSuspensions(): ReactElement {
  const { t } = useTranslation();
  const suspensions = useActiveSuspensions({});
  const progress = useAdSuspensionProgress();
  return (
    <ScreenScrollView onRefresh={() => Promise.all([suspensions.refetch(), progress.refetch()])}>
      <QueryView query={suspensions}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon="radio-outline"
                tone="success"
                title={t("suspensions.running.title")}
                message={t("suspensions.running.message")}
              />
            )}
            {items.map((suspension) => (
              <SuspensionCard key={suspension.id} suspension={suspension} />
            ))}
            <QueryView query={progress} skeleton={null}>
              {(data) => <AdProgressCard progress={data} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}

function PastSuspensions(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePastSuspensions()}
      renderItem={(suspension) => <SuspensionCard suspension={suspension} />}
      empty={{
        icon: "time-outline",
        tone: "neutral",
        title: t("suspensions.noHistory.title"),
        message: t("suspensions.noHistory.message"),
      }}
    />
  );
}
