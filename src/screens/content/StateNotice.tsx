import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContentDetail } from "../../api/generated";
import { Notice } from "../../components/Notice";

/** Says what the item is waiting for. */
export function StateNotice({ item }: { item: ContentDetail }): ReactElement | null {
  const { t } = useTranslation();
  const isOwnItem = item.actions.length > 0;

  if (item.state === "rejected") {
    return (
      <Notice title={t("content.history.rejected")} message={item.history[0]?.comment ?? ""} />
    );
  }
  if (isOwnItem && item.bannedWords.length > 0 && item.actions.includes("edit")) {
    return <Notice message={t("content.notices.bannedWords")} />;
  }
  if (isOwnItem && item.state === "draft") {
    return <Notice tone="neutral" message={t("content.notices.draft")} />;
  }
  if (item.state === "approved") {
    const message = t(isOwnItem ? "content.notices.late" : "content.notices.lateForReviewer");
    return <Notice tone="warning" title={t("content.notices.lateTitle")} message={message} />;
  }
  if (isOwnItem && item.state === "pending") {
    return (
      <Notice
        tone="info"
        message={t(item.publishNow ? "content.notices.pendingNow" : "content.notices.pending")}
      />
    );
  }
  return null;
}
