import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePasskeySignIn } from "../../api/auth";
import { describePasskeyError } from "../../api/passkeys";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Column, Divider, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useServices } from "../../services/AppServices";

export function PasskeySignIn(): ReactElement | null {
  const { t } = useTranslation();
  const { passkeyAuthenticator } = useServices();
  const signIn = usePasskeySignIn();

  if (!passkeyAuthenticator.isSupported()) {
    return null;
  }
  return (
    <Column gap="lg">
      <Row gap="md">
        <Column fill>
          <Divider />
        </Column>
        <AppText isSecondary>{t("auth.or")}</AppText>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      <Button
        variant="secondary"
        icon="finger-print"
        label={t("auth.passkey.use")}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.isError && <Notice message={describePasskeyError(signIn.error, "signIn")} />}
    </Column>
  );
}
