import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBrandPostPreview } from "../../../api/brandPosts";
import { translateErrorCode } from "../../../api/errors";
import type { DealerPreview } from "../../../api/generated";
import { DealerPickerSheet } from "../../../components/DealerPickerSheet";
import { Notice } from "../../../components/Notice";
import { PostPreview } from "../../../components/PostPreview";
import { QueryView } from "../../../components/QueryView";
import { SelectField } from "../../../components/SelectField";
import { useFormat } from "../../../hooks/useFormat";
import { useDisplayMedia } from "../../../hooks/useUploadedMedia";
import { extractTime } from "../../../utils/dates";
import { BlockedDealers } from "./BlockedDealers";
import { buildFields, type FormValues, type StepProps } from "./formValues";

export function ReviewStep({ values }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [previewDealerId, setPreviewDealerId] = useState<string>();
  const query = useBrandPostPreview({ ...buildFields(values), previewDealerId });
  const { distribution, scheduledLocalTime, expiresOn } = values;

  function describeTiming(): string {
    if (distribution === "schedule") {
      const date = formatDate(scheduledLocalTime, "full");
      return t("brandPosts.review.scheduledAt", { date, time: extractTime(scheduledLocalTime) });
    }
    return expiresOn
      ? t("brandPosts.review.expires", { date: formatDate(expiresOn, "medium") })
      : t("brandPosts.review.neverExpires");
  }

  return (
    <QueryView query={query}>
      {({ eligibleCount, blockedDealers, dealerPreview }) => (
        <>
          {eligibleCount > 0 ? (
            <Notice
              tone="success"
              title={t(`brandPosts.review.${distribution}`, { count: eligibleCount })}
              message={describeTiming()}
            />
          ) : (
            <Notice message={t("brandPosts.errors.no_eligible_dealers")} />
          )}
          {blockedDealers.length > 0 && <BlockedDealers dealers={blockedDealers} />}
          {dealerPreview && (
            <PreviewAsDealer
              values={values}
              preview={dealerPreview}
              onSelect={setPreviewDealerId}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

interface PreviewProps {
  values: FormValues;
  preview: DealerPreview;
  onSelect(dealerId: string): void;
}

function PreviewAsDealer({ values, preview, onSelect }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const media = useDisplayMedia(values.attachments);
  const { dealer, caption, blocker } = preview;
  return (
    <>
      <SelectField
        label={t("brandPosts.review.previewAs")}
        value={dealer.name}
        error={blocker ? translateErrorCode(blocker) : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      <PostPreview
        platform={values.platforms.includes("facebook") ? "facebook" : "instagram"}
        format={values.format}
        accountName={dealer.name}
        caption={caption ?? ""}
        media={media}
      />
      <DealerPickerSheet
        isOpen={isPickerOpen}
        selectedIds={[dealer.id]}
        onSelect={({ id }) => {
          onSelect(id);
          setIsPickerOpen(false);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
