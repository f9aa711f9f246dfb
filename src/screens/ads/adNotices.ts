import type { TFunction } from "i18next";
import type { Ad } from "../../api/generated";

export interface AdNotice {
  title: string;
  message: string;
  tone: "error" | "warning" | "info";
  /** False when the status badge says the same. */
  isInList: boolean;
}

/** What the user should know about the ad's state, most urgent first. */
export function describeAdNotices(t: TFunction, ad: Ad): AdNotice[] {
  const notices: AdNotice[] = [];
  if (ad.problem) {
    const { code, message } = ad.problem;
    notices.push({
      title: t(`ads.problems.${code}.title`),
      message: [message && `“${message}”`, t(`ads.problems.${code}.message`)]
        .filter(Boolean)
        .join("\n"),
      tone: ad.state === "failed" || ad.state === "draft" ? "error" : "warning",
      isInList: true,
    });
  }
  const conditions = [
    ["pausedByHeadquarters", ad.pauseReason === "headquarters", true],
    ["suspended", ad.pauseReason === "suspension", true],
    ["increasePending", ad.requestedTotalBudget !== null, true],
    ["pending", ad.state === "pending", false],
    ["submitting", ad.state === "submitting", false],
    ["inReview", ad.state === "active" && ad.isInMetaReview, false],
    ["stopping", ad.isStopping, false],
    ["settling", ad.isSettling && !ad.isStopping, true],
  ] as const;
  for (const [name, applies, isInList] of conditions) {
    if (applies) {
      const [title, message] = [t(`ads.notices.${name}.title`), t(`ads.notices.${name}.message`)];
      notices.push({ title, message, tone: "info", isInList });
    }
  }
  return notices;
}
