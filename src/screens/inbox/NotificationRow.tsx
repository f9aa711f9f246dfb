import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { InboxNotification } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconCircle } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { colors } from "../../constants/theme";
import { useProfile } from "../../stores/session";
import { extractTime, toPhoneTime } from "../../utils/dates";
import { isKnownCode, NOTIFICATION_KINDS } from "./notificationKinds";
import { useNotificationText } from "./useNotificationText";

interface Props {
  notification: InboxNotification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const getText = useNotificationText();
  const isDealer = useProfile().role === "dealer";
  const { code, params, read, createdAt } = notification;

  if (!isKnownCode(code)) {
    return null;
  }
  const { title, body } = getText(code, params);
  const { icon, tone } = NOTIFICATION_KINDS[code];
  const dealerName = isDealer ? undefined : params.dealerName;
  const time = extractTime(toPhoneTime(createdAt));
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[!read && t("inbox.unread"), title, dealerName, body, time]
        .filter(Boolean)
        .join(", ")}
      style={[styles.card, !read && styles.unread]}
    >
      <Row gap="md">
        <IconCircle name={icon} tone={tone} />
        <Column fill>
          <Row align="baseline">
            <AppText variant="label" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" isSecondary>
              {time}
            </AppText>
          </Row>
          {!!dealerName && (
            <AppText variant="caption" numberOfLines={1}>
              {dealerName}
            </AppText>
          )}
          <AppText variant="caption" isSecondary numberOfLines={3}>
            {body}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 3, borderColor: colors.surface },
  unread: { borderColor: colors.primary },
  title: { flex: 1 },
});
