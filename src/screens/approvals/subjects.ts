import type { ApprovalEntry, MediaFile } from "../../api/generated";
import type { ReviewTarget } from "../../components/review/useReview";
import { useAppNavigation } from "../../navigation/routes";

export function buildReviewTarget(entry: ApprovalEntry): ReviewTarget {
  const { version, title } = (entry.content ?? entry.ad)!;
  const { id: approvalId, subjectType, dealer } = entry;
  return { approvalId, version, subjectType, dealerName: dealer.name, title };
}

export function getSubjectPreview({ content, ad }: ApprovalEntry): {
  text: string;
  media: MediaFile[];
} {
  return ad
    ? { text: ad.text, media: [ad.media] }
    : { text: content!.caption, media: content!.media };
}

export function useOpenSubject(): (entry: ApprovalEntry) => void {
  const navigation = useAppNavigation();
  return ({ subjectType, subjectId }) =>
    subjectType === "ad"
      ? navigation.navigate("AdDetail", { adId: subjectId })
      : navigation.navigate("ContentDetail", { contentId: subjectId });
}
