import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../stores/feedback";

/**
 * Asks before the screen closes with unsaved changes.
 * Call the returned function after a save, to leave without the question.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
