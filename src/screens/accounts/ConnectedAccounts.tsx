import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ConnectionStatus, DealerAccounts } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { StatusBadge } from "../../components/StatusBadge";
import { CONNECTION_STATUS_TONES } from "../../constants/connectionStatuses";
import { colors } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { toPhoneTime } from "../../utils/dates";
import { PermissionNotice } from "./PermissionNotice";

export function ConnectedAccounts({ accounts }: { accounts: DealerAccounts }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { status, adAccount, daysUntilExpiry } = accounts;
  const page = accounts.accounts.find(({ platform }) => platform === "facebook");
  const instagram = accounts.accounts.find(({ platform }) => platform === "instagram");
  const needsReconnect = status === "expired" || status === "revoked";

  function describeExpiry(): string {
    if (needsReconnect) {
      return t("accounts.needsReconnect");
    }
    return page?.tokenExpiresAt
      ? t("accounts.validUntil", { date: formatDate(toPhoneTime(page.tokenExpiresAt), "medium") })
      : t("accounts.noExpiry");
  }

  const connection = { status, expiryText: describeExpiry() };
  return (
    <>
      {needsReconnect && (
        <Notice
          title={t(`accounts.problems.${status}`)}
          message={t("accounts.disconnectedMessage")}
        />
      )}
      {status === "expiring" && (
        <Notice
          tone="warning"
          title={t("accounts.problems.expiring", { count: daysUntilExpiry ?? 0 })}
          message={t("accounts.expiringMessage")}
        />
      )}
      <PermissionNotice features={accounts.unavailableFeatures} />
      <AccountCard
        {...connection}
        icon="logo-facebook"
        color={colors.facebook}
        label={t("accounts.page")}
        name={page?.displayName}
      />
      <AccountCard
        {...connection}
        icon="logo-instagram"
        color={colors.instagram}
        label={t("accounts.instagram")}
        name={instagram && `@${instagram.displayName}`}
        nameLineCount={1}
        missingHint={t("accounts.instagramHint")}
      />
      <AccountCard
        {...connection}
        icon="megaphone-outline"
        color={colors.text}
        label={t("accounts.adAccount")}
        name={adAccount?.name}
        missingHint={t("accounts.adAccountHint")}
      />
    </>
  );
}

interface CardProps {
  icon: IconName;
  color: string;
  label: string;
  /** Undefined for an account that is not connected. */
  name: string | undefined;
  /** Limits a name that has no spaces to wrap at. */
  nameLineCount?: number;
  status: ConnectionStatus;
  expiryText: string;
  missingHint?: string;
}

function AccountCard({ icon, color, label, name, ...props }: CardProps): ReactElement {
  const { t } = useTranslation();
  const isMissing = name === undefined;
  const status = isMissing ? "not_connected" : props.status;
  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} size={36} color={isMissing ? colors.disabledText : color} />
        <Column fill gap="xs">
          <Row>
            <Column fill>
              <AppText variant="caption" isSecondary>
                {label}
              </AppText>
            </Column>
            <StatusBadge
              label={t(`accounts.statuses.${status}`)}
              tone={CONNECTION_STATUS_TONES[status]}
            />
          </Row>
          {!isMissing && (
            <AppText
              variant="subheading"
              numberOfLines={props.nameLineCount}
              ellipsizeMode="middle"
            >
              {name}
            </AppText>
          )}
          <AppText isSecondary>{isMissing ? props.missingHint : props.expiryText}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
