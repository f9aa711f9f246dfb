import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  useBrandRules,
  useCreateBrandRule,
  useDeleteBrandRule,
  useUpdateBrandRule,
} from "../../api/brandRules";
import { setFormErrors } from "../../api/errors";
import type { BrandRuleDetail } from "../../api/generated";
import { BannedWordList } from "../../components/BrandRuleSummary";
import { Button, IconButton } from "../../components/Button";
import { StackHeader } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { FormTextField } from "../../components/TextField";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";

function parseWords(text: string): string[] {
  // A comma between digits is a decimal separator, as in "%0,99 faiz".
  const words = text.split(/\n|(?<!\d),|,(?!\d)/).map((word) => word.trim());
  return [...new Set(words.filter(Boolean))];
}

function buildFormValues(rule: BrandRuleDetail | undefined) {
  return { text: rule?.text ?? "", bannedWords: rule?.bannedWords.join(", ") ?? "" };
}

export function BrandRuleFormScreen({ route }: ScreenProps<"BrandRuleForm">): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [newRuleId] = useState(randomUUID);
  const [rule, setRule] = useState(route.params?.rule);
  const latestRule = useBrandRules().data?.items.find(({ id }) => id === rule?.id);
  const creation = useCreateBrandRule();
  const update = useUpdateBrandRule();
  const deletion = useDeleteBrandRule();
  const schema = z.object({
    text: z.string().trim().min(1, t("errors.required")),
    bannedWords: z.string().transform(parseWords),
  });
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: buildFormValues(rule),
  });
  const words = parseWords(useWatch({ control, name: "bannedWords" }));
  const allowLeaving = useDiscardConfirmation(formState.isDirty);
  const isOutdated = rule && latestRule && latestRule.version > rule.version && !update.isSuccess;

  function closeScreen(message: string): void {
    showSnackbar(message);
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(async (values) => {
    try {
      await (rule
        ? update.mutateAsync({
            path: { rule_id: rule.id },
            body: { ...values, version: rule.version },
          })
        : creation.mutateAsync({ body: { ...values, id: newRuleId } }));
      closeScreen(t("common.saved"));
    } catch (error) {
      setFormErrors(error, setError, ["text", "bannedWords"]);
    }
  });

  async function deleteRule(ruleId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("brandRules.deletion.title"),
      message: t("brandRules.deletion.message"),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed) {
      deletion.mutate(
        { path: { rule_id: ruleId } },
        { onSuccess: () => closeScreen(t("brandRules.deletion.done")) },
      );
    }
  }

  function loadLatestRule(): void {
    setRule(latestRule);
    reset(buildFormValues(latestRule));
  }

  return (
    <Screen
      header={
        <StackHeader
          isModal
          title={t(rule ? "brandRules.form.editTitle" : "brandRules.form.newTitle")}
        >
          {rule && (
            <IconButton
              icon="trash-outline"
              label={t("common.delete")}
              disabled={!isOnline || deletion.isPending}
              onPress={() => deleteRule(rule.id)}
            />
          )}
        </StackHeader>
      }
      footer={
        <>
          <OfflineHint />
          <Button
            label={t("common.save")}
            disabled={!isOnline}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        {isOutdated && (
          <Notice
            tone="warning"
            message={t("brandRules.form.outdated")}
            action={{ label: t("brandRules.form.loadLatest"), onPress: loadLatestRule }}
          />
        )}
        {formState.errors.root?.message !== undefined && (
          <Notice message={formState.errors.root.message} />
        )}
        <FormTextField
          control={control}
          name="text"
          multiline
          label={t("brandRules.form.text")}
          placeholder={t("brandRules.form.textPlaceholder")}
        />
        <FormTextField
          control={control}
          name="bannedWords"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          label={t("brandRules.form.words")}
          hint={t("brandRules.form.wordsHint")}
        />
        {words.length > 0 && <BannedWordList words={words} />}
        <Notice tone="neutral" message={t("brandRules.form.matching")} />
      </ScreenScrollView>
    </Screen>
  );
}
