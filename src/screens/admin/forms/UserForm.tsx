import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  useDeleteUser,
  useOrganizationOverview,
  useResendInvitation,
  useSaveUser,
  useUser,
} from "../../../api/admin";
import type { AdminUser, Language } from "../../../api/generated";
import { Field } from "../../../components/Field";
import { LanguageChips } from "../../../components/LanguageChips";
import { MenuGroup, MenuRow, SwitchRow } from "../../../components/Menu";
import { Notice } from "../../../components/Notice";
import { FormTextField } from "../../../components/TextField";
import { colors } from "../../../constants/theme";
import type { ScreenProps } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { showSnackbar } from "../../../stores/feedback";
import { AccessFields } from "./AccessFields";
import { emailInputProps } from "./fieldSchemas";
import { FormLoader, FormScreen, mergeServerValues } from "./FormScreen";
import { buildUserSchema, buildUserValues, type UserControl } from "./userSchema";

export function NewUserScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t("admin.users.add");
  return (
    <FormLoader title={title} query={useOrganizationOverview()}>
      {({ defaultLanguage }) => <UserForm title={title} language={defaultLanguage} />}
    </FormLoader>
  );
}

export function EditUserScreen({ route }: ScreenProps<"EditUser">): ReactElement {
  const { t } = useTranslation();
  const title = t("admin.users.editTitle");
  return (
    <FormLoader title={title} query={useUser(route.params.userId)}>
      {(user) => <UserForm title={title} language={user.language} user={user} />}
    </FormLoader>
  );
}

interface Props {
  title: string;
  language: Language;
  user?: AdminUser;
}

function UserForm({ title, language, user }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const save = useSaveUser(user);
  const removal = useDeleteUser();
  const form = useForm({
    resolver: zodResolver(buildUserSchema(t, i18n.language)),
    values: buildUserValues(user, language),
    resetOptions: mergeServerValues,
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      saveRecord={save.mutateAsync}
      saveLabel={user ? undefined : t("admin.users.sendInvitation")}
      savedMessage={user ? undefined : t("admin.users.invited")}
      deletion={
        user && {
          label: t("admin.users.delete"),
          question: t("admin.deleteQuestion", { name: user.name }),
          consequences: t("admin.users.deleteMessage"),
          doneMessage: t("admin.users.deleted"),
          deleteRecord: (options) => removal.mutate({ path: { user_id: user.id } }, options),
          isPending: removal.isPending,
        }
      }
    >
      {user?.invitationStatus === "failed" && (
        <Notice message={t("admin.users.invitationFailed")} />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t("admin.users.name")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="email"
        label={t("admin.fields.email")}
        hint={user && t("admin.users.emailHint")}
        readOnly={!!user}
        style={user && { color: colors.secondaryText }}
        {...emailInputProps}
      />
      <AccessFields control={control} savedDealer={user?.dealer} />
      <Controller
        control={control}
        name="language"
        render={({ field }) => (
          <Field label={t("admin.fields.language")} hint={t("admin.users.languageHint")}>
            <LanguageChips value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      {user && <AccountRows control={control} user={user} />}
    </FormScreen>
  );
}

function AccountRows({ control, user }: { control: UserControl; user: AdminUser }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const invitation = useResendInvitation();
  return (
    <MenuGroup>
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <SwitchRow
            label={t("admin.fields.active")}
            description={t("admin.users.activeHint")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <MenuRow
        kind="action"
        icon="mail-outline"
        label={t("admin.users.resendInvitation")}
        disabled={!isOnline || !user.active || invitation.isPending}
        onPress={() =>
          invitation.mutate(
            { path: { user_id: user.id } },
            { onSuccess: () => showSnackbar(t("admin.users.invited")) },
          )
        }
      />
    </MenuGroup>
  );
}
