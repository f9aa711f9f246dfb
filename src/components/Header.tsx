import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../constants/theme";
import { useAppNavigation } from "../navigation/routes";
import { useProfile } from "../stores/session";
import { AppText } from "./AppText";
import { Avatar } from "./Avatar";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Touchable } from "./Touchable";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: HeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      <Column style={[styles.tabTitle, subtitle !== undefined && styles.shrinkable]}>
        <AppText
          role="heading"
          variant="title"
          color={colors.primary}
          maxFontSizeMultiplier={1.15}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" isSecondary numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Shows a close icon in place of the back arrow. */
  isModal?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  children,
  isModal,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <IconButton
        icon={isModal ? "close" : "chevron-back"}
        label={isModal ? t("common.close") : t("common.back")}
        onPress={navigation.goBack}
      />
      <Column fill style={styles.stackTitle}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" isSecondary numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  return (
    <Touchable
      aria-label={t("common.settings")}
      onPress={() => navigation.navigate("Settings")}
      style={styles.avatar}
    >
      <Avatar name={profile.dealer?.name ?? profile.name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabTitle: { flexGrow: 1 },
  shrinkable: { flexBasis: 0, minWidth: 110 },
  stackHeader: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  stackTitle: { paddingVertical: spacing.xs },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
