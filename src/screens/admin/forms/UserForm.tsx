import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  useDeleteUser,
  useOrganizationOverview,
  useResendInvitation,
  useSaveUser,
  useUser,
} from "../../../api/admin";
import type { AdminUser, Language } from "../../../api/generated";
import { MenuGroup, MenuRow } from "../../../components/Menu";
import { Notice } from "../../../components/Notice";
import type { ScreenProps } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { showSnackbar } from "../../../stores/feedback";
import { AccessFields } from "./AccessFields";
import { EmailField, LanguageField, NameField, SwitchField } from "./fields";
import { FormLoader } from "./FormLoader";
import { FormScreen, mergeServerValues } from "./FormScreen";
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
      deletion={user && { resource: "users", record: user, mutation: removal }}
    >
      {user?.invitationStatus === "failed" && (
        <Notice message={t("admin.users.invitationFailed")} />
      )}
      <NameField control={control} name="name" label={t("admin.users.name")} />
      <EmailField
        control={control}
        name="email"
        hint={user && t("admin.users.emailHint")}
        readOnly={!!user}
      />
      <AccessFields control={control} savedDealer={user?.dealer} />
      <LanguageField
        control={control}
        name="language"
        label={t("admin.fields.language")}
        hint={t("admin.users.languageHint")}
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
      <SwitchField
        control={control}
        name="active"
        label={t("admin.fields.active")}
        hint={t("admin.users.activeHint")}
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
