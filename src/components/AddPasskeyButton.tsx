import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describePasskeyError, useRegisterPasskey } from "../api/passkeys";
import { useIsOnline } from "../stores/connection";
import { showSnackbar } from "../stores/feedback";
import { Button } from "./Button";
import { Notice } from "./Notice";

export function AddPasskeyButton({ onAdded }: { onAdded?(): void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const registration = useRegisterPasskey();

  function handleResult(isRegistered: boolean): void {
    if (isRegistered) {
      showSnackbar(t("auth.passkey.added"));
      onAdded?.();
    }
  }

  return (
    <>
      {registration.isError && (
        <Notice message={describePasskeyError(registration.error, "registration")} />
      )}
      <Button
        icon="finger-print"
        label={t("auth.passkey.add")}
        disabled={!isOnline}
        isLoading={registration.isPending}
        onPress={() => registration.mutate(undefined, { onSuccess: handleResult })}
      />
    </>
  );
}
