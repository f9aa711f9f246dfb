import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { BrandPostDetail } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { BottomSheet } from "../../../components/BottomSheet";
import { CaptionText } from "../../../components/CaptionText";
import { Card } from "../../../components/Card";
import { MediaCarousel } from "../../../components/MediaCarousel";
import { useFormat } from "../../../hooks/useFormat";
import { VARIABLES } from "../variables";
import { AdoptionSummary } from "./AdoptionSummary";

/** The summary of a brand post. Pressing it shows the media and the caption. */
export function PostCard({ post }: { post: BrandPostDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const caption = VARIABLES.reduce(
    (text, name) => text.replaceAll(`{${name}}`, `[${t(`brandPosts.variables.${name}`)}]`),
    post.caption,
  );
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <AdoptionSummary post={post} />
      </Card>
      <BottomSheet isOpen={isOpen} title={post.title} onClose={() => setIsOpen(false)}>
        <Card isFlush>
          <MediaCarousel media={post.media} />
        </Card>
        {caption !== "" && <CaptionText text={caption} />}
        <AppText variant="caption" isSecondary>
          {[post.authorName, formatInstant(post.createdAt)].filter(Boolean).join(" · ")}
        </AppText>
      </BottomSheet>
    </>
  );
}
