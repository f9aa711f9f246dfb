import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRegions } from "../../../api/admin";
import { IconCircle } from "../../../components/Icon";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useAppNavigation } from "../../../navigation/routes";
import { RecordCard } from "./RecordCard";
import { SearchableListScreen } from "./SearchableListScreen";

export function RegionListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState("");
  const query = useRegions(useDebouncedValue(search));
  return (
    <SearchableListScreen
      title={t("admin.regions.title")}
      search={{ label: t("admin.regions.search"), value: search, onChangeText: setSearch }}
      query={query}
      renderItem={(region) => (
        <RecordCard
          leading={<IconCircle name="map-outline" />}
          title={region.name}
          lines={[t("admin.regions.dealerCount", { count: region.dealerCount })]}
          onPress={() => navigation.navigate("EditRegion", { regionId: region.id })}
        />
      )}
      empty={{
        icon: "map-outline",
        title: t("admin.regions.emptyTitle"),
        message: t("admin.regions.emptyMessage"),
      }}
      addAction={{ label: t("admin.regions.add"), onPress: () => navigation.navigate("NewRegion") }}
    />
  );
}
