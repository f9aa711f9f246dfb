import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDealerHome } from "../../api/dashboards";
import type { DealerHome } from "../../api/generated";
import { EmptyState } from "../../components/EmptyState";
import { SettingsButton, TabHeader } from "../../components/Header";
import { MenuGroup, MenuRow } from "../../components/Menu";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { OfferCarousel } from "../brandPosts/OfferCarousel";
import { SuspensionBanner } from "../suspensions/SuspensionBanner";
import { HomeFigures, HomeSkeleton } from "./HomeFigures";
import { HomeItems } from "./HomeItems";
import { ReconnectBanner } from "./ReconnectBanner";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  // The tab exists only for dealer users.
  const dealer = useProfile().dealer!;
  const query = useDealerHome(dealer.id);
  // No-break spaces keep the date on one line after a long name.
  const date = query.data && formatDate(query.data.today, "full").replaceAll(" ", "\u00a0");
  const subtitle = date ? `${dealer.name} · ${date}` : dealer.name;

  return (
    <Screen
      header={
        <TabHeader title={t("home.title")} subtitle={subtitle}>
          <SettingsButton />
        </TabHeader>
      }
    >
      {query.data && (
        <ReconnectBanner
          accounts={query.data.accounts}
          onReconnect={() => navigation.navigate("ConnectAccounts")}
        />
      )}
      <SuspensionBanner />
      <ScreenScrollView onRefresh={() => queryClient.refetchQueries({ type: "active" })}>
        <QueryView query={query} skeleton={<HomeSkeleton />}>
          {(home) => <HomeContent home={home} />}
        </QueryView>
        <MenuGroup>
          <MenuRow
            icon="documents-outline"
            label={t("home.drafts")}
            onPress={() => navigation.navigate("Drafts")}
          />
        </MenuGroup>
      </ScreenScrollView>
    </Screen>
  );
}

function HomeContent({ home }: { home: DealerHome }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccounts = home.accounts.status !== "not_connected";
  const openTab = (screen: "Calendar" | "Ads" | "Reports") =>
    navigation.navigate("Tabs", { screen });

  return (
    <>
      {!hasAccounts && (
        <EmptyState
          icon="link-outline"
          title={t("accounts.empty.title")}
          message={t("home.connectMessage")}
          action={{
            label: t("accounts.title"),
            onPress: () => navigation.navigate("ConnectAccounts"),
          }}
        />
      )}
      {hasAccounts && !home.hasContent && (
        <EmptyState
          icon="images-outline"
          title={t("home.firstPost.title")}
          message={t("home.firstPost.message")}
          action={{
            label: t("home.firstPost.action"),
            onPress: () => navigation.navigate("Composer"),
          }}
        />
      )}
      <HomeFigures
        home={home}
        onOpenReach={() => openTab("Reports")}
        onOpenBudget={() => openTab("Ads")}
        onOpenApprovals={() => navigation.navigate("Submissions")}
      />
      {home.hasContent && <HomeItems home={home} onOpenCalendar={() => openTab("Calendar")} />}
      <OfferCarousel />
    </>
  );
}
