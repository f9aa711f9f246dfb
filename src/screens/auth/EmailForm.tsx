import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCreateChallenge } from "../../api/auth";
import { setFormErrors } from "../../api/errors";
import { Button } from "../../components/Button";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { FormTextField } from "../../components/TextField";

interface Props {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation();
  const challenge = useCreateChallenge();
  const schema = z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email(t("errors.invalid_email"))),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit((body) =>
    challenge.mutate(
      { body },
      {
        onSuccess: () => onCodeSent(body.email),
        onError: (error) => setFormErrors(error, setError, ["email"]),
      },
    ),
  );

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="email"
        label={t("auth.email")}
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      {formState.errors.root?.message !== undefined && (
        <Notice message={formState.errors.root.message} />
      )}
      <Button label={t("auth.sendCode")} isLoading={challenge.isPending} onPress={submitForm} />
    </Column>
  );
}
