import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCreateOrganization } from "../../../api/admin";
import { Notice } from "../../../components/Notice";
import { SectionHeader } from "../../../components/SectionHeader";
import { FormTextField } from "../../../components/TextField";
import { useProfile } from "../../../stores/session";
import { EmailField, LanguageField, NameField } from "./fields";
import { buildFieldSchemas } from "./fieldSchemas";
import { FormScreen } from "./FormScreen";
import { TimezoneField } from "./TimezoneField";

export function NewOrganizationScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const profile = useProfile();
  const [id] = useState(randomUUID);
  const creation = useCreateOrganization();
  const { requiredText, email, language } = buildFieldSchemas(t, i18n.language);
  const schema = z.object({
    name: requiredText,
    currency: requiredText,
    timezone: requiredText,
    defaultLanguage: language,
    adminName: requiredText,
    adminEmail: email,
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: "",
      currency: profile.organization.currency,
      timezone: profile.organization.timezone,
      defaultLanguage: profile.language,
      adminName: "",
      adminEmail: "",
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t("admin.organization.title")}
      form={form}
      saveRecord={(values) => creation.mutateAsync({ body: { ...values, id } })}
      saveLabel={t("admin.organization.create")}
      savedMessage={t("admin.organization.created")}
    >
      <Notice tone="info" message={t("admin.organization.explanation")} />
      <NameField control={control} name="name" label={t("admin.organization.name")} />
      <FormTextField
        control={control}
        name="currency"
        label={t("admin.organization.currency")}
        hint={t("admin.organization.currencyHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TimezoneField control={control} name="timezone" />
      <LanguageField
        control={control}
        name="defaultLanguage"
        label={t("admin.organization.defaultLanguage")}
      />
      <SectionHeader title={t("admin.organization.firstAdmin")} />
      <NameField control={control} name="adminName" label={t("admin.users.name")} />
      <EmailField control={control} name="adminEmail" />
    </FormScreen>
  );
}
