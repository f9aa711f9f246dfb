import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOrganizationOverview } from "../../api/admin";
import type { OrganizationOverview } from "../../api/generated";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { MenuGroup, MenuRow } from "../../components/Menu";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useProfile } from "../../stores/session";

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const { organization } = useProfile();
  const query = useOrganizationOverview();
  return (
    <Screen header={<StackHeader title={t("admin.title")} subtitle={organization.name} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query}>{(overview) => <AdminMenu overview={overview} />}</QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function AdminMenu({ overview }: { overview: OrganizationOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useAppNavigation();
  const openImport = () => navigation.navigate("Import");
  return (
    <>
      {overview.dealerCount === 0 && (
        <EmptyState
          icon="storefront-outline"
          title={t("admin.menu.setUpTitle")}
          message={t("admin.menu.setUpMessage")}
          action={{ label: t("admin.menu.setUpAction"), onPress: openImport }}
        />
      )}
      <MenuGroup title={t("admin.menu.network")}>
        <MenuRow
          icon="map-outline"
          label={t("admin.regions.title")}
          value={formatNumber(overview.regionCount)}
          onPress={() => navigation.navigate("AdminRegions")}
        />
        <MenuRow
          icon="storefront-outline"
          label={t("admin.dealers.title")}
          value={formatNumber(overview.dealerCount)}
          onPress={() => navigation.navigate("AdminDealers")}
        />
        <MenuRow
          icon="people-outline"
          label={t("admin.users.title")}
          value={formatNumber(overview.userCount)}
          onPress={() => navigation.navigate("AdminUsers")}
        />
        <MenuRow
          icon="cloud-upload-outline"
          label={t("admin.import.title")}
          description={t("admin.menu.importDescription")}
          onPress={openImport}
        />
      </MenuGroup>
      <MenuGroup title={t("admin.menu.oversight")}>
        <MenuRow
          icon="shield-checkmark-outline"
          label={t("admin.menu.brandRules")}
          onPress={() => navigation.navigate("BrandRules")}
        />
        <MenuRow
          icon="wallet-outline"
          label={t("admin.menu.budgetCaps")}
          onPress={() => navigation.navigate("BudgetCaps")}
        />
        <MenuRow
          icon="time-outline"
          label={t("admin.audit.title")}
          description={t("admin.menu.auditDescription")}
          onPress={() => navigation.navigate("AuditLog")}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="business-outline"
          label={t("admin.organization.title")}
          description={t("admin.menu.organizationDescription")}
          onPress={() => navigation.navigate("NewOrganization")}
        />
      </MenuGroup>
    </>
  );
}
