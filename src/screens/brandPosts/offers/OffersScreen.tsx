import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOffers } from "../../../api/brandPosts";
import { StackHeader } from "../../../components/Header";
import { PagedList } from "../../../components/PagedList";
import { PreviewSkeleton } from "../../../components/review/PreviewSkeleton";
import { Screen } from "../../../components/Screen";
import { StatusTabs } from "../../../components/StatusTabs";
import { useAppNavigation } from "../../../navigation/routes";
import { OfferCard } from "./OfferCard";

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState("all");
  const query = useOffers(tab === "unused" ? { unused: true } : {});
  const tabs = [
    { value: "all", label: t("common.all") },
    { value: "unused", label: t("brandPosts.offers.unused") },
  ];
  return (
    <Screen
      header={
        <>
          <StackHeader title={t("common.fromHeadquarters")} />
          <StatusTabs tabs={tabs} value={tab} onChange={setTab} />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={(offer) => <OfferCard offer={offer} />}
        skeleton={<PreviewSkeleton />}
        empty={{
          icon: "gift-outline",
          title: t("brandPosts.offers.emptyTitle"),
          message: t("brandPosts.offers.emptyMessage"),
          action: {
            label: t("brandPosts.offers.createOwn"),
            onPress: () => navigation.navigate("Composer"),
          },
        }}
      />
    </Screen>
  );
}
