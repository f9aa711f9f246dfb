import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Platform } from "../../api/generated";
import { useSocialAccounts } from "../../api/socialAccounts";
import { Chip, ChipGroup } from "../../components/Chip";
import { describeMediaError } from "../../components/media/mediaErrors";
import { UploadStatusList } from "../../components/media/UploadStatusList";
import { Notice } from "../../components/Notice";
import { PLATFORMS } from "../../components/PlatformField";
import { PostPreview } from "../../components/PostPreview";
import { useDisplayMedia } from "../../hooks/useUploadedMedia";
import { useProfile } from "../../stores/session";
import { getErrorStep, type DraftForm, type Step } from "./useDraftForm";

export function PreviewStep({
  form,
  onOpenStep,
}: {
  form: DraftForm;
  onOpenStep(step: Step): void;
}): ReactElement {
  const { t } = useTranslation();
  const { format, caption, attachments } = form.values;
  const platforms = PLATFORMS.filter((entry) => form.values.platforms.includes(entry));
  const [platform, setPlatform] = useState<Platform>(platforms[0] ?? "instagram");
  const account = useSocialAccounts().data?.accounts.find((entry) => entry.platform === platform);
  const dealerName = useProfile().dealer?.name ?? "";
  const media = useDisplayMedia(attachments);
  return (
    <>
      {form.errors.map((error, index) => (
        <Notice
          key={index}
          message={describeMediaError(error, attachments)}
          action={{
            label: t("composer.submit.fix"),
            onPress: () => onOpenStep(getErrorStep(error)),
          }}
        />
      ))}
      <UploadStatusList attachments={attachments} />
      <ChipGroup>
        {platforms.map((entry) => (
          <Chip
            key={entry}
            icon={`logo-${entry}`}
            label={t(`common.platforms.${entry}`)}
            isSelected={entry === platform}
            onPress={() => setPlatform(entry)}
          />
        ))}
      </ChipGroup>
      <PostPreview
        platform={platform}
        format={format}
        accountName={account?.displayName ?? dealerName}
        dealerName={dealerName}
        caption={caption}
        media={media}
      />
    </>
  );
}
