import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../stores/connection";
import { Button } from "../Button";
import { Row } from "../Layout";
import { OfflineHint } from "../OfflineHint";
import type { Review, ReviewTarget } from "./useReview";

interface Props {
  review: Review;
  targets: ReviewTarget[];
  hasBannedWords?: boolean;
}

export function DecisionButtons({ review, targets, hasBannedWords }: Props): ReactElement {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline() || targets.length === 0;
  const isApproving = targets.some(({ approvalId }) => review.approvingIds.includes(approvalId));
  return (
    <>
      <OfflineHint />
      <Row>
        <Button
          fill
          variant="secondary"
          label={t("approvals.reject")}
          disabled={isDisabled || isApproving}
          onPress={() => review.startRejection(targets)}
        />
        <Button
          fill
          label={t("approvals.approve")}
          disabled={isDisabled || hasBannedWords}
          isLoading={isApproving}
          onPress={() => review.approveTargets(targets)}
        />
      </Row>
    </>
  );
}
