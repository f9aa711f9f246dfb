import { useState, type ReactElement } from "react";
import type { ContentDetail } from "../../api/generated";
import { BrandCheckRow } from "../../components/review/BrandCheckRow";
import { BrandRulesSheet } from "../../components/review/BrandRulesSheet";
import { DecisionButtons } from "../../components/review/DecisionButtons";
import { RejectSheet } from "../../components/review/RejectSheet";
import { useReview, type ReviewTarget } from "../../components/review/useReview";
import { useAppNavigation } from "../../navigation/routes";

export function ReviewerActions({
  item,
  approvalId,
}: {
  item: ContentDetail;
  approvalId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const [isRulesOpen, setIsRulesOpen] = useState(false);
  const review = useReview(() => navigation.popTo("Tabs", { screen: "Approvals" }));
  const { version, title, dealer, bannedWords } = item;
  const target: ReviewTarget = {
    approvalId,
    version,
    subjectType: "content",
    dealerName: dealer.name,
    title,
  };
  return (
    <>
      <BrandCheckRow matches={bannedWords} onOpenRules={() => setIsRulesOpen(true)} />
      <DecisionButtons review={review} targets={[target]} hasBannedWords={bannedWords.length > 0} />
      <RejectSheet review={review} />
      <BrandRulesSheet isOpen={isRulesOpen} onClose={() => setIsRulesOpen(false)} />
    </>
  );
}
