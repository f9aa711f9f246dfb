import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { setFormErrors } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { StackHeader } from "../../../components/Header";
import { Column } from "../../../components/Layout";
import { Notice } from "../../../components/Notice";
import { OfflineHint } from "../../../components/OfflineHint";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { useAppNavigation } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../../stores/feedback";

/** Merges a colleague's change into the fields that the user has not edited. */
export const mergeServerValues = { keepDirtyValues: true, keepErrors: true };

interface Deletion {
  /** Selects the texts of the button, the confirmation and the snackbar. */
  resource: "regions" | "dealers" | "users";
  record: { id: string; name: string };
  mutation: UseMutationResult<unknown, Error, string>;
  /** Disables the button. */
  blockedReason?: string;
}

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveRecord(values: Output): Promise<unknown>;
  saveLabel?: string;
  savedMessage?: string;
  deletion?: Deletion;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { title, form, saveRecord, deletion, children } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const { dirtyFields, errors } = useFormState({ control: form.control });
  const allowLeaving = useDiscardConfirmation(Object.keys(dirtyFields).length > 0);

  function closeScreen(message: string): void {
    allowLeaving();
    showSnackbar(message);
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) => {
    setIsSaving(true);
    saveRecord(values).then(
      () => closeScreen(props.savedMessage ?? t("common.saved")),
      (error) => {
        setIsSaving(false);
        setFormErrors(error, form.setError, Object.keys(form.getValues()) as Path<Values>[]);
      },
    );
  });

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Notice message={errors.root?.message ?? t("admin.checkFields")} />
          )}
          <OfflineHint />
          <Button
            label={props.saveLabel ?? t("common.save")}
            disabled={!isOnline || deletion?.mutation.isPending}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Column gap="lg">
          {children}
          {deletion && <DeleteButton {...deletion} onDeleted={closeScreen} />}
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

function DeleteButton(props: Deletion & { onDeleted(message: string): void }): ReactElement {
  const { resource, record, mutation, blockedReason } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const label = t(`admin.${resource}.delete`);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("admin.deleteQuestion", { name: record.name }),
      message: t(`admin.${resource}.deleteMessage`),
      confirmLabel: label,
    });
    if (isConfirmed) {
      mutation.mutate(record.id, {
        onSuccess: () => props.onDeleted(t(`admin.${resource}.deleted`)),
      });
    }
  }

  return (
    <Column gap="sm">
      <Button
        variant="text"
        icon="trash-outline"
        label={label}
        disabled={!isOnline || blockedReason !== undefined}
        isLoading={mutation.isPending}
        onPress={confirmDeletion}
      />
      {blockedReason !== undefined && <Notice tone="neutral" message={blockedReason} />}
    </Column>
  );
}
