import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DealerAccounts } from "../../api/generated";
import { Banner } from "../../components/Banner";

interface Props {
  accounts: DealerAccounts;
  onReconnect?(): void;
}

export function ReconnectBanner({ accounts, onReconnect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status, daysUntilExpiry } = accounts;
  const action = onReconnect && { label: t("accounts.reconnect"), onPress: onReconnect };

  if (status === "expired" || status === "revoked") {
    return (
      <Banner variant="alert" icon="warning" action={action}>
        {t(`accounts.problems.${status}`)}
      </Banner>
    );
  }
  if (status === "expiring") {
    return (
      <Banner variant="warning" icon="time-outline" action={action}>
        {t("accounts.problems.expiring", { count: daysUntilExpiry ?? 0 })}
      </Banner>
    );
  }
  return null;
}
