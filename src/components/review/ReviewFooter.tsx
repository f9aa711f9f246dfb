import { useState, type ReactElement } from "react";
import type { BannedWordMatch } from "../../api/generated";
import { useAppNavigation } from "../../navigation/routes";
import { BrandCheckRow } from "./BrandCheckRow";
import { BrandRulesSheet } from "./BrandRulesSheet";
import { DecisionButtons } from "./DecisionButtons";
import { RejectSheet } from "./RejectSheet";
import { useReview, type ReviewTarget } from "./useReview";

interface Props {
  target: ReviewTarget;
  bannedWords: BannedWordMatch[];
}

/** Decides the subject of a detail screen, then returns to the queue. */
export function ReviewFooter({ target, bannedWords }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [isRulesOpen, setIsRulesOpen] = useState(false);
  const review = useReview(() => navigation.popTo("Tabs", { screen: "Approvals" }));
  return (
    <>
      <BrandCheckRow matches={bannedWords} onOpenRules={() => setIsRulesOpen(true)} />
      <DecisionButtons review={review} targets={[target]} hasBannedWords={bannedWords.length > 0} />
      <RejectSheet review={review} />
      <BrandRulesSheet isOpen={isRulesOpen} onClose={() => setIsRulesOpen(false)} />
    </>
  );
}
