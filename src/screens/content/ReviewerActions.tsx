import type { ReactElement } from "react";
import type { ContentDetail } from "../../api/generated";
import { ReviewFooter } from "../../components/review/ReviewFooter";

export function ReviewerActions({
  item,
  approvalId,
}: {
  item: ContentDetail;
  approvalId: string;
}): ReactElement {
  const { version, title, dealer, bannedWords } = item;
  return (
    <ReviewFooter
      target={{ approvalId, version, subjectType: "content", dealerName: dealer.name, title }}
      bannedWords={bannedWords}
    />
  );
}
