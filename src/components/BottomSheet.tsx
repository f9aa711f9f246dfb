import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { KeyboardAvoidingView, KeyboardEvents } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../constants/theme";
import { registerOpenSheet } from "../stores/feedback";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Row } from "./Layout";

// Keeps the label above a field in view.
const LABEL_CLEARANCE = 36;

interface Props {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Rendered in a portal, which updates late: keep the state of text inputs inside it. */
  children: ReactNode;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to a list among the children. */
  hasList?: boolean;
}

export function BottomSheet({
  isOpen,
  title,
  onClose,
  children,
  footer,
  hasList,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The portal is above every screen, including one that a notification or a link opens.
  const isVisible = useIsFocused() && isOpen;
  useEffect(() => {
    if (isVisible) {
      // An open keyboard would keep typing into a field behind the sheet.
      Keyboard.dismiss();
      return registerOpenSheet();
    }
  }, [isVisible]);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.cancel")}
        style={styles.wrapper}
        contentContainerStyle={styles.surface}
      >
        {/* The modal starts under the status bar, and the keyboard covers the bottom inset. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={insets.top - insets.bottom}
          style={styles.container}
        >
          <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            role="dialog"
            aria-label={title}
            style={[styles.sheet, hasList && styles.fullHeight, { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </Row>
            {hasList ? children : <SheetScrollView>{children}</SheetScrollView>}
            {!!footer && <View style={styles.content}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

/** The keyboard shrinks the sheet, so this scrolls the focused field to the top, above its button. */
function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current!, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(y - LABEL_CLEARANCE, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginBottom: 0 },
  // On iOS, Paper renders two layers, and the inner one stretches only when `height` is set.
  surface: { height: "100%" },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    maxHeight: "92%",
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
