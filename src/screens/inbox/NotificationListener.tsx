import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { useServices } from "../../services/AppServices";
import type { PushMessage } from "../../services/pushGateway";
import { showSnackbar, useFeedbackStore } from "../../stores/feedback";
import { useProfile } from "../../stores/session";
import { isKnownCode, NOTIFICATION_KINDS, openSubject } from "./notificationKinds";
import { useNotificationText } from "./useNotificationText";

/** Announces each notification that arrives while the app is open. */
export function NotificationListener(): null {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const getText = useNotificationText();

  const announceMessage = useEffectEvent((message: PushMessage) => {
    // The result of the user's own action stays on screen. The Inbox badge still changes.
    if (message.kind !== "notification" || useFeedbackStore.getState().snackbar) {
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
  useEffect(() => pushGateway.onMessage((message) => announceMessage(message)), [pushGateway]);
  return null;
}
