import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateProfile } from "../../api/profile";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { StackHeader } from "../../components/Header";
import { Column, Row } from "../../components/Layout";
import { MenuGroup, MenuRow, OptionRow } from "../../components/Menu";
import { OfflineHint } from "../../components/OfflineHint";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { LANGUAGES } from "../../constants/languages";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { useProfile } from "../../stores/session";
import { NotificationToggles } from "./NotificationToggles";
import { SignOutRow } from "./SignOutRow";

const HQ_ROLES = ["hq_manager", "hq_admin"] as const;

const LINKS = [
  { route: "ConnectAccounts", label: "connectAccounts", icon: "link-outline", roles: ["dealer"] },
  { route: "Drafts", label: "drafts", icon: "documents-outline", roles: ["dealer"] },
  { route: "Submissions", label: "submissions", icon: "checkmark-done-outline", roles: ["dealer"] },
  { route: "BrandPosts", label: "brandPosts", icon: "paper-plane-outline", roles: HQ_ROLES },
  {
    route: "BrandRules",
    label: "brandRules",
    icon: "shield-checkmark-outline",
    roles: ["dealer", ...HQ_ROLES],
  },
  { route: "BudgetCaps", label: "budgetCaps", icon: "wallet-outline", roles: HQ_ROLES },
  { route: "Suspensions", label: "suspensions", icon: "hand-left-outline", roles: HQ_ROLES },
  { route: "Admin", label: "admin", icon: "business-outline", roles: ["hq_admin"] },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();
  const selectedLanguage = updateProfile.isPending
    ? updateProfile.variables.body.language
    : profile.language;

  return (
    <Screen header={<StackHeader title={t("common.settings")} />}>
      <ScreenScrollView>
        <Card>
          <Row gap="md">
            <Avatar name={profile.name} size={56} />
            <Column fill>
              <AppText variant="heading">{profile.name}</AppText>
              <AppText isSecondary numberOfLines={1} ellipsizeMode="middle">
                {profile.email}
              </AppText>
              <AppText variant="caption" isSecondary>
                {t(`common.roles.${profile.role}`)} ·{" "}
                {(profile.dealer ?? profile.organization).name}
              </AppText>
            </Column>
          </Row>
        </Card>
        <MenuGroup title={t("settings.workspace")}>
          {LINKS.filter(({ roles }) => roles.some((role) => role === profile.role)).map(
            ({ route, label, icon }) => (
              <MenuRow
                key={route}
                icon={icon}
                label={t(`settings.${label}`)}
                onPress={() => navigation.navigate(route)}
              />
            ),
          )}
        </MenuGroup>
        <MenuGroup title={t("settings.language")}>
          {LANGUAGES.map(({ language, name }) => (
            <OptionRow
              key={language}
              label={name}
              isSelected={language === selectedLanguage}
              disabled={!isOnline}
              onPress={() => updateProfile.mutate({ body: { language } })}
            />
          ))}
        </MenuGroup>
        <NotificationToggles />
        <OfflineHint />
        <MenuGroup title={t("settings.account")}>
          <MenuRow
            icon="finger-print"
            label={t("settings.passkeys.title")}
            onPress={() => navigation.navigate("Passkeys")}
          />
          <SignOutRow />
        </MenuGroup>
        <AppText variant="caption" isSecondary isCentered>
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
