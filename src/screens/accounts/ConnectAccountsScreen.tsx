import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../api/errors";
import {
  useDisconnectSocialAccounts,
  useMetaLogin,
  useSocialAccounts,
} from "../../api/socialAccounts";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { RowSkeleton } from "../../components/Skeleton";
import { useIsOnline } from "../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";
import { AccountSelection } from "./AccountSelection";
import { ConnectedAccounts } from "./ConnectedAccounts";

export function ConnectAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useSocialAccounts();
  const login = useMetaLogin();
  const disconnect = useDisconnectSocialAccounts();

  function startLogin(): void {
    disconnect.reset();
    login.mutate();
  }

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("accounts.disconnect.title"),
      message: t("accounts.disconnect.message"),
      confirmLabel: t("accounts.disconnect.action"),
    });
    if (isConfirmed) {
      login.reset();
      disconnect.mutate({}, { onSuccess: () => showSnackbar(t("accounts.disconnect.done")) });
    }
  }

  if (login.data?.status === "authorized") {
    return (
      <AccountSelection
        options={login.data.options}
        current={query.data}
        onRestart={startLogin}
        onDone={login.reset}
      />
    );
  }

  const hasAccounts = query.data?.status !== "not_connected";
  const isFullyConnected =
    query.data?.status === "connected" && query.data.unavailableFeatures.length === 0;
  const error = login.error ?? disconnect.error;
  const footer = query.data && (
    <>
      <OfflineHint />
      {!!error && <Notice message={describeError(error)} />}
      {login.data?.status === "failed" && <Notice message={t("accounts.loginFailed")} />}
      <Button
        variant={isFullyConnected ? "secondary" : "primary"}
        icon="logo-facebook"
        label={hasAccounts ? t("accounts.reconnect") : t("accounts.logIn")}
        disabled={!isOnline || disconnect.isPending}
        isLoading={login.isPending}
        onPress={startLogin}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={t("accounts.title")} />} footer={footer}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<RowSkeleton rowCount={3} />}>
          {(accounts) => (
            <>
              {hasAccounts ? (
                <ConnectedAccounts accounts={accounts} />
              ) : (
                <EmptyState
                  icon="link-outline"
                  title={t("accounts.empty.title")}
                  message={t("accounts.empty.message")}
                />
              )}
              {hasAccounts && (
                <Button
                  variant="text"
                  label={t("accounts.disconnect.action")}
                  disabled={!isOnline || login.isPending}
                  isLoading={disconnect.isPending}
                  onPress={confirmDisconnect}
                />
              )}
              <AppText variant="caption" isSecondary isCentered>
                {t("accounts.privacy")}
              </AppText>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
