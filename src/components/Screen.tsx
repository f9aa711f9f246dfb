import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactElement, type ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../constants/theme";
import { useRefresh } from "../hooks/useRefresh";
import { ConnectionBanner } from "./ConnectionBanner";

// The footer, and the hint or error under the focused field.
const KEYBOARD_CLEARANCE = 120;

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({ header, children, footer }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    // The keyboard covers the bottom inset, so the offset removes it from the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>{header}</View>
      <ConnectionBanner />
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

export function ScreenScrollView({ children, onRefresh }: ScreenScrollViewProps): ReactElement {
  const refresh = useRefresh(async () => onRefresh?.());
  if (!onRefresh) {
    // Forms have no refresh. iOS does not scroll to the focused field when the view shrinks.
    return (
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refresh} colors={[colors.primary]} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.surface },
  body: { flex: 1 },
  content: { padding: spacing.lg, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
