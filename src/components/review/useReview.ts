import * as Haptics from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDecideApproval, useDecideApprovals } from "../../api/approvals";
import { parseApiError, showError } from "../../api/errors";
import type { ApprovalSubjectType, DecisionRequest, ErrorResponse } from "../../api/generated";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";

/** A pending subject, at the version that the reviewer saw. */
export interface ReviewTarget {
  approvalId: string;
  version: number;
  subjectType: ApprovalSubjectType;
  dealerName: string;
  title: string;
}

export interface ReviewResult extends ReviewTarget {
  error: ErrorResponse | null;
}

export type Review = ReturnType<typeof useReview>;

type DecisionValues = Pick<DecisionRequest, "decision" | "comment">;

// After these, the reviewer must look at the subject again instead of repeating the request.
const OUTDATED_CODES = ["stale_version", "already_decided", "invalid_state", "not_found"];

/** Approves and rejects one subject or many. The screen renders `RejectSheet` with the result. */
export function useReview(onDecided: (results: ReviewResult[]) => void) {
  const { t } = useTranslation();
  const singleDecision = useDecideApproval();
  const bulkDecision = useDecideApprovals();
  const [rejectionTargets, setRejectionTargets] = useState<ReviewTarget[]>([]);
  const [approvingIds, setApprovingIds] = useState<string[]>([]);

  async function decideOne(target: ReviewTarget, values: DecisionValues): Promise<ReviewResult[]> {
    const { content } = await singleDecision.mutateAsync({
      path: { approval_id: target.approvalId },
      body: { version: target.version, ...values },
    });
    showSnackbar(t(`approvals.done.${content?.state === "approved" ? "late" : values.decision}`));
    return [{ ...target, error: null }];
  }

  async function decideMany(
    targets: ReviewTarget[],
    values: DecisionValues,
  ): Promise<ReviewResult[]> {
    const items = targets.map(({ approvalId, version }) => ({ approvalId, version }));
    const { results } = await bulkDecision.mutateAsync({ body: { items, ...values } });
    if (results.every(({ error }) => !error)) {
      showSnackbar(t(`approvals.doneMany.${values.decision}`, { count: results.length }));
    }
    return targets.map((target, index) => ({ ...target, error: results[index]?.error ?? null }));
  }

  async function sendDecision(targets: ReviewTarget[], values: DecisionValues): Promise<void> {
    const onlyTarget = targets.length === 1 ? targets[0] : undefined;
    const results = await (onlyTarget
      ? decideOne(onlyTarget, values)
      : decideMany(targets, values));
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onDecided(results);
  }

  async function approveTargets(targets: ReviewTarget[]): Promise<void> {
    const count = targets.length;
    const subjectType = targets[0]?.subjectType ?? "content";
    // Approving an ad starts its spend, so even a single one is confirmed.
    const isConfirmed =
      (count === 1 && subjectType === "content") ||
      (await requestConfirmation({
        title: t(`approvals.confirmation.${subjectType}.title`, { count }),
        message: t(`approvals.confirmation.${subjectType}.message`, { count }),
        confirmLabel: t("approvals.approve"),
      }));
    if (isConfirmed) {
      const ids = targets.map(({ approvalId }) => approvalId);
      setApprovingIds((current) => [...current, ...ids]);
      await sendDecision(targets, { decision: "approved" }).catch(showError);
      setApprovingIds((current) => current.filter((id) => !ids.includes(id)));
    }
  }

  /** Rejects with an error that the reviewer can correct or retry, and keeps the sheet open then. */
  async function confirmRejection(comment: string): Promise<void> {
    try {
      await sendDecision(rejectionTargets, { decision: "rejected", comment });
    } catch (error) {
      if (!OUTDATED_CODES.includes(parseApiError(error).code)) {
        throw error;
      }
      showError(error);
    }
    setRejectionTargets([]);
  }

  return {
    approvingIds,
    approveTargets,
    rejectionTargets,
    startRejection: setRejectionTargets,
    cancelRejection: () => setRejectionTargets([]),
    confirmRejection,
  };
}
