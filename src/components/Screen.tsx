import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext, useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../constants/theme";
import { useRefresh } from "../hooks/useRefresh";
import { ConnectionBanner } from "./ConnectionBanner";

// Room under the caret for the field's padding and two lines of its hint or error.
const FIELD_CLEARANCE = 64;

const FooterHeightContext = createContext(0);

/** The home indicator's height, unless the tab bar already clears it. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** The keyboard never resizes a screen: the footer moves, and `ScreenScrollView` adds an inset. */
export function Screen({ header, children, footer }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      <View style={[styles.surface, { paddingTop: insets.top }]}>{header}</View>
      <ConnectionBanner />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.surface, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

export function ScreenScrollView({ children, onRefresh }: ScreenScrollViewProps): ReactElement {
  const refresh = useRefresh(async () => onRefresh?.());
  const footerHeight = useContext(FooterHeightContext);
  const bottomInset = useBottomInset();
  // Only screens without pull to refresh have text fields.
  if (!onRefresh) {
    return (
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        extraKeyboardSpace={-bottomInset}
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
  surface: { backgroundColor: colors.surface },
  body: { flex: 1 },
  content: { padding: spacing.lg, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
