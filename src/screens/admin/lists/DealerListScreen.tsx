import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDealers } from "../../../api/admin";
import type { AdminDealer } from "../../../api/generated";
import { IconCircle } from "../../../components/Icon";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useFormat } from "../../../hooks/useFormat";
import { useAppNavigation } from "../../../navigation/routes";
import { useProfile } from "../../../stores/session";
import { RecordCard } from "./RecordCard";
import { SearchableListScreen } from "./SearchableListScreen";

export function DealerListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { regions } = useProfile();
  const [search, setSearch] = useState("");
  const [regionId, setRegionId] = useState<string>();
  const query = useDealers(useDebouncedValue(search), regionId);
  return (
    <SearchableListScreen
      title={t("admin.dealers.title")}
      search={{ label: t("admin.dealers.search"), value: search, onChangeText: setSearch }}
      filter={{
        options: regions.map(({ id, name }) => ({ value: id, label: name })),
        value: regionId,
        onChange: setRegionId,
      }}
      query={query}
      renderItem={(dealer) => <DealerCard dealer={dealer} />}
      empty={{
        icon: "storefront-outline",
        title: t("admin.dealers.emptyTitle"),
        message: t("admin.menu.setUpMessage"),
        action: {
          variant: "secondary",
          label: t("admin.menu.setUpAction"),
          onPress: () => navigation.navigate("Import"),
        },
      }}
      addAction={{ label: t("admin.dealers.add"), onPress: () => navigation.navigate("NewDealer") }}
    />
  );
}

function DealerCard({ dealer }: { dealer: AdminDealer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormat();
  const cap = t("admin.dealers.cap", { amount: formatMoney(dealer.monthlyAdCap) });
  const approvalRule = dealer.requiresApproval
    ? t("admin.dealers.withApproval")
    : t("admin.dealers.withoutApproval");
  return (
    <RecordCard
      leading={<IconCircle name={dealer.sector === "retail" ? "bag-outline" : "car-outline"} />}
      title={dealer.name}
      lines={[
        [dealer.city, dealer.region.name].filter(Boolean).join(" · "),
        `${cap} · ${approvalRule}`,
      ]}
      badge={
        dealer.isBeingRemoved ? { label: t("admin.dealers.removing"), tone: "warning" } : undefined
      }
      onPress={() => navigation.navigate("EditDealer", { dealerId: dealer.id })}
    />
  );
}
