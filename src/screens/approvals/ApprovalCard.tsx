import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ApprovalEntry } from "../../api/generated";
import { AdReviewDetails } from "../../components/AdReviewDetails";
import { CaptionText } from "../../components/CaptionText";
import { Card } from "../../components/Card";
import { Column, Divider } from "../../components/Layout";
import { BrandCheckRow } from "../../components/review/BrandCheckRow";
import { DecisionButtons } from "../../components/review/DecisionButtons";
import { FramedMedia } from "../../components/review/FramedMedia";
import type { Review } from "../../components/review/useReview";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../constants/theme";
import { EntryHeading } from "./EntryHeading";
import { buildReviewTarget, getSubjectPreview, useOpenSubject } from "./subjects";

interface Props {
  entry: ApprovalEntry;
  review: Review;
  onOpenRules(): void;
}

export function ApprovalCard({ entry, review, onOpenRules }: Props): ReactElement {
  const openSubject = useOpenSubject();
  const { ad, bannedWords } = entry;
  const { text, media } = getSubjectPreview(entry);
  return (
    <Card isFlush>
      <Touchable onPress={() => openSubject(entry)} style={styles.heading}>
        <EntryHeading entry={entry} />
      </Touchable>
      <FramedMedia media={media} />
      <Column gap="sm" style={styles.body}>
        {!!text && <CaptionText text={text} highlights={bannedWords} />}
        {ad && (
          <>
            <Divider />
            <AdReviewDetails ad={ad} />
            <Divider />
          </>
        )}
        <BrandCheckRow matches={bannedWords} onOpenRules={onOpenRules} />
        <DecisionButtons
          review={review}
          targets={[buildReviewTarget(entry)]}
          hasBannedWords={bannedWords.length > 0}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", padding: spacing.md },
  body: { padding: spacing.md },
});
