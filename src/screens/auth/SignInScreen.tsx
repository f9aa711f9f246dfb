import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { LanguageChips } from "../../components/LanguageChips";
import { Column } from "../../components/Layout";
import { colors, spacing } from "../../constants/theme";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";
import { PasskeySignIn } from "./PasskeySignIn";

// Keeps the button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 110;

export function SignInScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(address: string): void {
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Image source={require("../../../assets/icon.png")} aria-hidden style={styles.logo} />
        <Column gap="sm">
          <AppText role="heading" variant="display">
            {isCodeSent ? t("auth.codeTitle") : t("auth.title")}
          </AppText>
          <AppText variant="bodyLarge" isSecondary>
            {isCodeSent ? t("auth.codeSubtitle") : t("auth.subtitle")}
          </AppText>
          {isCodeSent && <AppText variant="label">{email}</AppText>}
        </Column>
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <Column gap="lg">
            <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
            <PasskeySignIn />
          </Column>
        )}
        <View style={styles.languages}>
          <LanguageChips
            value={i18n.language}
            onChange={(language) => void i18n.changeLanguage(language)}
          />
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.xl },
  logo: { width: 64, height: 64, marginTop: 2 * spacing.xl, borderRadius: spacing.lg },
  languages: { flexGrow: 1, alignItems: "center", justifyContent: "flex-end" },
});
