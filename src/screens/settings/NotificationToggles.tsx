import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from "../../api/notifications";
import { Column } from "../../components/Layout";
import { MenuGroup, SwitchRow } from "../../components/Menu";
import { Notice } from "../../components/Notice";
import { QueryView } from "../../components/QueryView";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { spacing } from "../../constants/theme";
import { useIsOnline } from "../../stores/connection";

const NOTIFICATION_TYPES = ["approval", "publishing", "performance"] as const;

export function NotificationToggles(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const preferences = useNotificationPreferences();
  const update = useUpdateNotificationPreference();
  const pendingChange = update.isPending ? update.variables.body : undefined;

  // A full error card would look as if all of Settings had failed.
  if (preferences.isLoadingError) {
    return (
      <Notice
        title={t("settings.notifications.title")}
        message={t("common.loadFailed")}
        action={{ label: t("common.retry"), onPress: preferences.refetch }}
      />
    );
  }
  return (
    <QueryView query={preferences} skeleton={<TogglesSkeleton />}>
      {(enabledByType) => (
        <MenuGroup title={t("settings.notifications.title")}>
          {NOTIFICATION_TYPES.map((type) => (
            <SwitchRow
              key={type}
              label={t(`settings.notifications.${type}`)}
              description={t(`settings.notifications.${type}Description`)}
              value={pendingChange?.type === type ? pendingChange.enabled : enabledByType[type]}
              disabled={!isOnline}
              onChange={(enabled) => update.mutate({ body: { type, enabled } })}
            />
          ))}
        </MenuGroup>
      )}
    </QueryView>
  );
}

function TogglesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Skeleton>
      <MenuGroup title={t("settings.notifications.title")}>
        {NOTIFICATION_TYPES.map((type) => (
          <Column key={type} gap="sm" style={styles.skeletonRow}>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="70%" height={10} />
          </Column>
        ))}
      </MenuGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeletonRow: { paddingVertical: spacing.md } });
