import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddPasskeyButton } from "../../components/AddPasskeyButton";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { IconCircle } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { useServices } from "../../services/AppServices";
import { closePasskeyOffer, usePasskeyOfferStore } from "../../stores/passkeyOffer";

export function PasskeyOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { passkeyAuthenticator } = useServices();
  const isOpen = usePasskeyOfferStore((state) => state.isOpen);

  if (!isOpen || !passkeyAuthenticator.isSupported()) {
    return null;
  }
  return (
    <BottomSheet isOpen title={t("auth.passkey.offerTitle")} onClose={closePasskeyOffer}>
      <Column align="center" gap="md">
        <IconCircle name="finger-print" size={80} />
        <AppText isSecondary isCentered>
          {t("auth.passkey.explanation")}
        </AppText>
      </Column>
      <AddPasskeyButton onAdded={closePasskeyOffer} />
      <Button variant="text" label={t("auth.passkey.notNow")} onPress={closePasskeyOffer} />
    </BottomSheet>
  );
}
