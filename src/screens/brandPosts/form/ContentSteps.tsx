import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CaptionEditor } from "../../../components/CaptionEditor";
import { FormatField } from "../../../components/FormatField";
import { MediaField } from "../../../components/MediaField";
import { PlatformField } from "../../../components/PlatformField";
import { TextField } from "../../../components/TextField";
import { VARIABLES } from "../variables";
import { describeFieldError, type StepProps } from "./formValues";

export function MediaStep({ values, errors, importProps, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("brandPosts.form.name")}
        hint={t("brandPosts.form.nameHint")}
        error={describeFieldError(errors, "title")}
        value={values.title}
        onChangeText={(title) => onChange({ title })}
      />
      <FormatField value={values.format} onChange={(format) => onChange({ format })} />
      <MediaField
        {...importProps}
        format={values.format}
        platforms={values.platforms}
        value={values.attachments}
        errors={errors.filter(({ field }) => field.startsWith("mediaIds"))}
        onChange={(attachments) => onChange({ attachments })}
      />
    </>
  );
}

export function CaptionStep({ values, errors, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CaptionEditor
        format={values.format}
        platforms={values.platforms}
        defaultValue={values.caption}
        hint={t("brandPosts.form.variablesHint")}
        error={describeFieldError(errors, "caption")}
        snippets={VARIABLES.map((variable) => ({
          label: t(`brandPosts.variables.${variable}`),
          text: `{${variable}}`,
        }))}
        onChange={(caption) => onChange({ caption })}
      />
      <PlatformField
        value={values.platforms}
        error={describeFieldError(errors, "platforms")}
        onChange={(platforms) => onChange({ platforms })}
      />
    </>
  );
}
