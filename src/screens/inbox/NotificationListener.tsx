import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { useServices } from "../../services/AppServices";
import type { PushMessage } from "../../services/pushGateway";
import { showSnackbar, useFeedbackStore, useIsScreenCovered } from "../../stores/feedback";
import { useProfile } from "../../stores/session";
import { isKnownCode, NOTIFICATION_KINDS, openSubject } from "./notificationKinds";
import { useNotificationText } from "./useNotificationText";

/** Shows a snackbar for each notification that arrives while the app is open. */
export function NotificationListener(): null {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const isScreenCovered = useIsScreenCovered();
  const getText = useNotificationText();

  const handleMessage = useEffectEvent((message: PushMessage) => {
    // It must not cover a sheet, a dialog or the result of an action. The Inbox badge still changes.
    if (
      message.kind !== "notification" ||
      isScreenCovered ||
      useFeedbackStore.getState().snackbar
    ) {
      return;
    }
    const { code, params, subjectId } = message.notification;
    if (isKnownCode(code)) {
      showSnackbar(getText(code, params).title, {
        icon: NOTIFICATION_KINDS[code].icon,
        action: {
          label: t("inbox.open"),
          onPress: () => openSubject(navigation, profile, code, subjectId),
        },
      });
    }
  });
  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
  return null;
}
