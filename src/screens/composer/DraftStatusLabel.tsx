import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { colors } from "../../constants/theme";
import { useDraftStore } from "../../stores/drafts";
import { getDraftStatus } from "../../utils/drafts";

const ICONS = {
  synced: "cloud-done-outline",
  local: "phone-portrait-outline",
  held: "phone-portrait-outline",
  unsaved: "alert-circle",
} as const;

/** Says where the draft's latest edit is stored. */
export function DraftStatusLabel({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const status = useDraftStore(({ drafts, hasStorageError }) => {
    const draft = drafts[draftId];
    const draftStatus = draft ? getDraftStatus(draft) : "empty";
    return hasStorageError && draftStatus !== "synced" ? "unsaved" : draftStatus;
  });
  if (status === "empty") {
    return null;
  }
  const color = status === "unsaved" ? colors.error : colors.secondaryText;
  return (
    <Row gap="xs">
      <Icon name={ICONS[status]} size={15} color={color} />
      <AppText variant="caption" color={color}>
        {t(`composer.status.${status}`)}
      </AppText>
    </Row>
  );
}
