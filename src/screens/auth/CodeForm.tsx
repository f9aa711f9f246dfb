import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useCreateChallenge, useVerifyChallenge } from "../../api/auth";
import { describeError } from "../../api/errors";
import { Button } from "../../components/Button";
import { Column } from "../../components/Layout";
import { FormTextField } from "../../components/TextField";
import { fonts, spacing, typography } from "../../constants/theme";
import { useBackButton } from "../../hooks/useBackButton";
import { showSnackbar } from "../../stores/feedback";

const CODE_LENGTH = 6;

interface Props {
  email: string;
  onChangeEmail(): void;
}

export function CodeForm({ email, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const challenge = useCreateChallenge();
  const verification = useVerifyChallenge();
  const { control, handleSubmit, setError, setValue, reset } = useForm({
    resolver: zodResolver(z.object({ code: z.string().length(CODE_LENGTH, t("auth.codeFormat")) })),
    defaultValues: { code: "" },
  });

  useBackButton(true, onChangeEmail);

  const showFieldError = (error: unknown) => setError("code", { message: describeError(error) });
  const submitForm = handleSubmit(({ code }) =>
    verification.mutate({ body: { email, code } }, { onError: showFieldError }),
  );

  function handleChangeText(text: string): void {
    // A pasted code can carry spaces or punctuation.
    const code = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    setValue("code", code);
    if (code.length === CODE_LENGTH && !verification.isPending) {
      void submitForm();
    }
  }

  function resendCode(): void {
    reset();
    challenge.mutate(
      { body: { email } },
      { onSuccess: () => showSnackbar(t("auth.codeResent")), onError: showFieldError },
    );
  }

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="code"
        label={t("auth.code")}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={handleChangeText}
        style={styles.code}
      />
      <Button label={t("auth.signIn")} isLoading={verification.isPending} onPress={submitForm} />
      <Column>
        <Button
          variant="text"
          label={t("auth.resendCode")}
          isLoading={challenge.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label={t("auth.changeEmail")} onPress={onChangeEmail} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semibold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
});
