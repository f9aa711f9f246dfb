import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { colors, fonts, radii, shadows, sizes, spacing } from "../constants/theme";
import { formatUnreadCount } from "../utils/formatUnreadCount";
import type { TabRoutes } from "./routes";

const TAB_ICONS = {
  Home: "home",
  Panel: "grid",
  Approvals: "checkmark-circle",
  Calendar: "calendar",
  Ads: "megaphone",
  Reports: "stats-chart",
  Inbox: "notifications",
} as const;
const CREATE_BUTTON_INDEX = 2;

export function TabBar(props: BottomTabBarProps & { hasCreateButton: boolean }): ReactElement {
  const { state, descriptors, navigation, insets } = props;
  const { t } = useTranslation();

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabRoutes}
      isSelected={index === state.index}
      badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  if (props.hasCreateButton) {
    buttons.splice(
      CREATE_BUTTON_INDEX,
      0,
      <Touchable
        key="create"
        aria-label={t("tabs.Create")}
        onPress={() => navigation.navigate("Composer")}
        style={styles.tab}
      >
        <View style={styles.createCircle}>
          <Icon name="add" size={26} color={colors.onPrimary} />
        </View>
      </Touchable>,
    );
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {buttons}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const badgeText = formatUnreadCount(badgeCount);
  const color = isSelected ? colors.primary : colors.secondaryText;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t("tabs.withUnread", { name: label, amount: badgeText }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <AppText
                color={colors.onPrimary}
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.label, styles.selectedLabel]}
              >
                {badgeText}
              </AppText>
            </View>
          </View>
        )}
      </View>
      {/* Six labels share the width, so a long press enlarges them in place of the font scale. */}
      <AppText
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, height: 58 },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  selectedLabel: { fontFamily: fonts.semibold },
  createCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  // Without a width of its own, the badge could be no wider than the icon.
  badgeAnchor: {
    position: "absolute",
    top: -spacing.xs,
    left: spacing.sm,
    width: 36,
    alignItems: "center",
  },
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
