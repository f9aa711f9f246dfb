import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../constants/theme";
import { EmptyState } from "./EmptyState";

/** Restarting mounts the app again. Drafts are in storage, so they survive it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.crash.restart"), onPress: onRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
});
