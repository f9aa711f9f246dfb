import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ad } from "../../api/generated";
import { StatusBadge } from "../../components/StatusBadge";
import type { Tone } from "../../constants/theme";

const STATUS_TONES = {
  draft: "neutral",
  rejected: "error",
  pending: "warning",
  submitting: "progress",
  inReview: "progress",
  active: "success",
  notDelivering: "warning",
  stopping: "progress",
  paused: "neutral",
  completed: "neutral",
  failed: "error",
} satisfies Record<string, Tone>;

const DELIVERY_PROBLEMS = ["payment_method_required", "delivery_issue", "paused_at_meta"];

function getStatus({ state, problem, isStopping, isInMetaReview }: Ad): keyof typeof STATUS_TONES {
  if (isStopping && state !== "failed") {
    return "stopping";
  }
  if (state === "active" && problem && DELIVERY_PROBLEMS.includes(problem.code)) {
    return "notDelivering";
  }
  if (state === "active" && isInMetaReview) {
    return "inReview";
  }
  return problem?.code === "rejected" ? "rejected" : state;
}

export function AdStatusBadge({ ad }: { ad: Ad }): ReactElement {
  const { t } = useTranslation();
  const status = getStatus(ad);
  return <StatusBadge label={t(`ads.states.${status}`)} tone={STATUS_TONES[status]} />;
}
