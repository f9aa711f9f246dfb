import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from "../../api/notifications";
import { MenuGroup, SwitchRow } from "../../components/Menu";
import { Notice } from "../../components/Notice";
import { QueryView } from "../../components/QueryView";
import { RowSkeleton } from "../../components/Skeleton";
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
    <QueryView query={preferences} skeleton={<RowSkeleton rowCount={2} />}>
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
