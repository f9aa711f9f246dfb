import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PasskeySummary } from "../../api/generated";
import { useDeletePasskey, usePasskeys } from "../../api/passkeys";
import { AddPasskeyButton } from "../../components/AddPasskeyButton";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { IconCircle } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../services/AppServices";
import { useIsOnline } from "../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";
import { toPhoneTime } from "../../utils/dates";

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const { passkeyAuthenticator } = useServices();
  const passkeys = usePasskeys();
  const footer = passkeyAuthenticator.isSupported() ? (
    <>
      <OfflineHint />
      <AddPasskeyButton />
    </>
  ) : (
    <Notice tone="neutral" message={t("settings.passkeys.unsupported")} />
  );

  return (
    <Screen header={<StackHeader title={t("settings.passkeys.title")} />} footer={footer}>
      <ScreenScrollView onRefresh={passkeys.refetch}>
        <QueryView query={passkeys}>
          {({ items }) =>
            items.length > 0 ? (
              items.map((passkey) => <PasskeyCard key={passkey.id} passkey={passkey} />)
            ) : (
              <EmptyState
                icon="finger-print"
                title={t("settings.passkeys.emptyTitle")}
                message={t("auth.passkey.explanation")}
              />
            )
          }
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function PasskeyCard({ passkey }: { passkey: PasskeySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatAge } = useFormat();
  const isOnline = useIsOnline();
  const deletion = useDeletePasskey();

  async function removePasskey(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("settings.passkeys.removeTitle"),
      message: t("settings.passkeys.removeMessage"),
      confirmLabel: t("settings.passkeys.remove"),
    });
    if (isConfirmed) {
      deletion.mutate(
        { path: { passkey_id: passkey.id } },
        { onSuccess: () => showSnackbar(t("settings.passkeys.removed")) },
      );
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconCircle name="key-outline" />
        <Column fill>
          <AppText variant="label">{passkey.name}</AppText>
          <AppText variant="caption" isSecondary>
            {t("settings.passkeys.addedAt", {
              date: formatDate(toPhoneTime(passkey.createdAt), "medium"),
            })}
          </AppText>
          {passkey.lastUsedAt !== null && (
            <AppText variant="caption" isSecondary>
              {t("settings.passkeys.lastUsed", { age: formatAge(passkey.lastUsedAt) })}
            </AppText>
          )}
        </Column>
        <Button
          variant="text"
          label={t("settings.passkeys.remove")}
          accessibilityLabel={t("settings.passkeys.removeLabel", { name: passkey.name })}
          disabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={removePasskey}
        />
      </Row>
    </Card>
  );
}
