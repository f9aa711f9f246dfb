import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Snackbar } from "react-native-paper";
import { colors, radii, spacing } from "../constants/theme";
import { answerConfirmation, hideSnackbar, useFeedbackStore } from "../stores/feedback";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";

const SNACKBAR_DURATION_MS = 4000;
const ERROR_DURATION_MS = 7000;
// Clears the tab bar and the footer of a form.
const SNACKBAR_BOTTOM_OFFSET = 76;

/** Renders the confirmation dialog and the snackbar above all screens and sheets. */
export function FeedbackHost(): ReactElement {
  const { t } = useTranslation();
  const { snackbar, confirmation } = useFeedbackStore();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  useEffect(() => {
    // The keyboard would cover the dialog's buttons.
    if (confirmation) {
      Keyboard.dismiss();
    }
  }, [confirmation]);
  useEffect(() => {
    // Paper marks the snackbar as a live region, which only Android announces.
    if (snackbar && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(snackbar.text);
    }
  }, [snackbar]);

  return (
    <>
      {confirmation && (
        <Modal
          visible
          onDismiss={() => answerConfirmation(false)}
          overlayAccessibilityLabel={t("common.close")}
          contentContainerStyle={styles.dialog}
        >
          <Column role="alertdialog" aria-label={confirmation.title} gap="sm">
            <AppText role="heading" variant="heading">
              {confirmation.title}
            </AppText>
            <AppText isSecondary style={styles.dialogMessage}>
              {confirmation.message}
            </AppText>
            <Button label={confirmation.confirmLabel} onPress={() => answerConfirmation(true)} />
            <Button
              variant="secondary"
              label={confirmation.cancelLabel ?? t("common.cancel")}
              onPress={() => answerConfirmation(false)}
            />
          </Column>
        </Modal>
      )}
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          testID="snackbar"
          visible
          duration={snackbar.isError ? ERROR_DURATION_MS : SNACKBAR_DURATION_MS}
          onDismiss={hideSnackbar}
          action={snackbar.action}
          wrapperStyle={{ bottom: keyboardHeight + SNACKBAR_BOTTOM_OFFSET }}
          style={styles.snackbar}
        >
          <Row>
            <Icon
              name={snackbar.icon ?? (snackbar.isError ? "alert-circle" : "checkmark-circle")}
              color={colors.onPrimary}
            />
            <View style={styles.snackbarText}>
              <AppText color={colors.onPrimary}>{snackbar.text}</AppText>
            </View>
          </Row>
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialogMessage: { marginBottom: spacing.sm },
  snackbar: { borderRadius: radii.control },
  snackbarText: { flex: 1 },
});
