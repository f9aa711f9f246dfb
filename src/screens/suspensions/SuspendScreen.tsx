import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { setFormErrors } from "../../api/errors";
import { useActiveSuspensions, useSuspendPublishing } from "../../api/suspensions";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { StackHeader } from "../../components/Header";
import { MenuGroup, OptionRow } from "../../components/Menu";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { FormTextField } from "../../components/TextField";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { showSnackbar } from "../../stores/feedback";
import { useProfile } from "../../stores/session";
import { toggleValue } from "../../utils/toggleValue";

export function SuspendScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, regions } = useProfile();
  const isOnline = useIsOnline();
  const [requestId] = useState(randomUUID);
  const suspend = useSuspendPublishing();
  const suspensions = useActiveSuspensions({}).data?.items ?? [];
  const isAdmin = role === "hq_admin";
  const isSuspended = (regionId?: string) =>
    suspensions.some(({ region }) => region?.id === regionId);
  const openRegionIds = regions.map(({ id }) => id).filter((id) => !isSuspended(id));

  const schema = z.object({
    // Null is the whole organization.
    regionIds: z.array(z.string()).min(1, t("suspensions.form.noScope")).nullable(),
    reason: z.string().trim().min(1, t("suspensions.form.noReason")),
  });
  const defaultAdminRegionIds = isSuspended(undefined) ? [] : null;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { regionIds: isAdmin ? defaultAdminRegionIds : openRegionIds, reason: "" },
  });
  const { field: scope, fieldState: scopeState } = useController({ control, name: "regionIds" });
  const markSaved = useDiscardConfirmation(!!formState.dirtyFields.reason);

  const submitForm = handleSubmit((values) =>
    suspend.mutate(
      { body: { id: requestId, ...values } },
      {
        onSuccess: () => {
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
          showSnackbar(t("suspensions.form.done"));
          markSaved();
          navigation.goBack();
        },
        onError: (error) => setFormErrors(error, setError, ["regionIds", "reason"]),
      },
    ),
  );
  const getRowState = (regionId?: string) =>
    isSuspended(regionId) && { disabled: true, description: t("suspensions.suspended") };

  return (
    <Screen
      header={<StackHeader isModal title={t("suspensions.suspend")} />}
      footer={
        <>
          {formState.errors.root?.message && <Notice message={formState.errors.root.message} />}
          <OfflineHint />
          <Button
            icon="pause"
            label={t("suspensions.form.confirm")}
            disabled={!isOnline}
            isLoading={suspend.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Notice tone="warning" message={t("suspensions.form.effect")} />
        <FormTextField
          control={control}
          name="reason"
          multiline
          label={t("suspensions.form.reason")}
          hint={t("suspensions.form.reasonHint")}
        />
        <Field label={t("suspensions.form.scope")} error={scopeState.error?.message}>
          <MenuGroup>
            {isAdmin && (
              <OptionRow
                isMultiple
                icon="globe-outline"
                label={t("suspensions.wholeNetwork")}
                isSelected={scope.value === null}
                onPress={() => scope.onChange(scope.value === null ? [] : null)}
                {...getRowState(undefined)}
              />
            )}
            {regions.map(({ id, name }) => (
              <OptionRow
                key={id}
                isMultiple
                icon="location-outline"
                label={name}
                isSelected={scope.value?.includes(id) ?? false}
                onPress={() => scope.onChange(toggleValue(scope.value ?? [], id))}
                {...getRowState(id)}
              />
            ))}
          </MenuGroup>
        </Field>
      </ScreenScrollView>
    </Screen>
  );
}
