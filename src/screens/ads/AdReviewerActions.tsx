import type { ReactElement } from "react";
import { useApprovals } from "../../api/approvals";
import type { Ad } from "../../api/generated";
import { ReviewFooter } from "../../components/review/ReviewFooter";

export function isAwaitingDecision(ad: Ad): boolean {
  return ad.state === "pending" || ad.requestedTotalBudget !== null;
}

export function AdReviewerActions({ ad }: { ad: Ad }): ReactElement | null {
  const { id, version, title, dealer } = ad;
  const queue = useApprovals({ dealerId: dealer.id, subjectType: "ad", decided: false });
  const entry = queue.data?.pages
    .flatMap((page) => page.items)
    .find(({ subjectId }) => subjectId === id);
  if (!entry) {
    return null;
  }
  return (
    <ReviewFooter
      target={{ approvalId: entry.id, version, subjectType: "ad", dealerName: dealer.name, title }}
      bannedWords={entry.bannedWords}
    />
  );
}
