import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { translateErrorCode } from "../../api/errors";
import { useSocialAccounts } from "../../api/socialAccounts";
import { Button } from "../../components/Button";
import { CaptionEditor } from "../../components/CaptionEditor";
import { AttachmentStrip } from "../../components/media/AttachmentStrip";
import { UploadStatusList } from "../../components/media/UploadStatusList";
import { PlatformField } from "../../components/PlatformField";
import { useAppNavigation } from "../../navigation/routes";
import { findDraft } from "../../stores/drafts";
import type { DraftForm } from "./useDraftForm";

interface Props {
  form: DraftForm;
  onValidityChange(isValid: boolean): void;
  onEditMedia(): void;
}

export function CaptionStep({ form, onValidityChange, onEditMedia }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accounts = useSocialAccounts().data?.accounts;
  const { format, platforms, attachments } = form.values;
  const platformError = form.errors
    .filter(({ field }) => field === "platforms")
    .map(translateErrorCode)
    .join("\n");
  const canAddMedia = format === "post" || attachments.length === 0;
  return (
    <>
      <AttachmentStrip
        attachments={attachments}
        onSelect={onEditMedia}
        onAdd={canAddMedia ? onEditMedia : undefined}
      />
      <CaptionEditor
        format={format}
        platforms={platforms}
        defaultValue={findDraft(form.draftId)?.values.caption ?? ""}
        onChange={(caption) => form.edit({ caption })}
        onValidityChange={onValidityChange}
      />
      <PlatformField
        value={platforms}
        accounts={accounts}
        error={platformError}
        onChange={(newPlatforms) => form.changeTarget({ platforms: newPlatforms })}
      />
      {platformError !== "" && platforms.length > 0 && (
        <Button
          variant="secondary"
          label={t("composer.platforms.connect")}
          onPress={() => navigation.navigate("ConnectAccounts")}
        />
      )}
      <UploadStatusList attachments={attachments} />
    </>
  );
}
