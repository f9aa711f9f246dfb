import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDealerHome } from "../../api/dashboards";
import { StackHeader } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { SuspensionBanner } from "../suspensions/SuspensionBanner";
import { HomeFigures, HomeSkeleton } from "./HomeFigures";
import { HomeItems } from "./HomeItems";
import { ReconnectBanner } from "./ReconnectBanner";

/** A dealer's Home as headquarters sees it: the same figures, without the dealer's actions. */
export function DealerHomeScreen({ route }: ScreenProps<"DealerHome">): ReactElement {
  const { dealerId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useDealerHome(dealerId);
  const title = query.data?.dealer.name ?? t("common.roles.dealer");

  return (
    <Screen header={<StackHeader title={title} subtitle={t("home.readOnly")} />}>
      {query.data && <ReconnectBanner accounts={query.data.accounts} />}
      <SuspensionBanner dealerId={dealerId} />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<HomeSkeleton />}>
          {(home) => (
            <>
              {home.accounts.status === "not_connected" && (
                <Notice tone="warning" message={t("home.dealerNotConnected")} />
              )}
              <HomeFigures
                home={home}
                onOpenReach={() => navigation.navigate("DealerReport", { dealerId })}
                onOpenApprovals={() => navigation.navigate("Submissions", { dealerId })}
              />
              <HomeItems home={home} />
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
