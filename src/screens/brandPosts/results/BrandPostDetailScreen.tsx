import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBrandPost, useDealerResults, type BrandPostScope } from "../../../api/brandPosts";
import { isAccessLost } from "../../../api/errors";
import type { AdoptionStatus, BrandPostDetail } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { BottomSheet } from "../../../components/BottomSheet";
import { CaptionText } from "../../../components/CaptionText";
import { Card } from "../../../components/Card";
import { Chip, ChipScroller } from "../../../components/Chip";
import { StackHeader } from "../../../components/Header";
import { MediaCarousel } from "../../../components/MediaCarousel";
import { PagedList } from "../../../components/PagedList";
import { QueryView } from "../../../components/QueryView";
import { RegionSelector } from "../../../components/RegionSelector";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { useFormat } from "../../../hooks/useFormat";
import type { ScreenProps } from "../../../navigation/routes";
import { useSelectedRegion } from "../../../stores/region";
import { AdoptionSummary } from "./AdoptionSummary";
import { BrandPostActions } from "./BrandPostActions";
import { DealerResultRow, EngagementFigures } from "./DealerResultRow";
import { STATUSES } from "./statuses";

export function BrandPostDetailScreen({ route }: ScreenProps<"BrandPostDetail">): ReactElement {
  const { t } = useTranslation();
  const scope = {
    path: { brand_post_id: route.params.brandPostId },
    query: { regionId: useSelectedRegion()?.id },
  };
  const query = useBrandPost(scope);
  const post = isAccessLost(query.error) ? undefined : query.data;
  return (
    <Screen
      header={
        <StackHeader title={t("brandPosts.results.title")}>
          <RegionSelector />
        </StackHeader>
      }
      footer={post?.canCancel && <BrandPostActions post={post} scope={scope} />}
    >
      {post ? (
        <DealerResults post={post} scope={scope} refetchPost={query.refetch} />
      ) : (
        <ScreenScrollView>
          <QueryView query={query}>{() => null}</QueryView>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

interface ResultsProps {
  post: BrandPostDetail;
  scope: BrandPostScope;
  refetchPost(): Promise<unknown>;
}

function DealerResults({ post, scope, refetchPost }: ResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [selectedStatus, setSelectedStatus] = useState<AdoptionStatus>();
  const statuses = STATUSES.filter((entry) => post.counts[entry] > 0);
  // A retry can leave the selected status without dealers.
  const status = statuses.find((entry) => entry === selectedStatus);
  const results = useDealerResults(scope, status);
  const refetch = () => refetchPost().then(() => results.refetch());
  return (
    <PagedList
      query={{ ...results, refetch }}
      header={
        <>
          <PostCard post={post} />
          {post.counts.published > 0 && (
            <Card>
              <EngagementFigures metrics={post.metrics} />
            </Card>
          )}
          <SectionHeader title={t("brandPosts.results.byDealer")} />
          {statuses.length > 1 && (
            <ChipScroller>
              <Chip
                label={t("common.all")}
                isSelected={!status}
                onPress={() => setSelectedStatus(undefined)}
              />
              {statuses.map((entry) => (
                <Chip
                  key={entry}
                  label={`${t(`brandPosts.statuses.${entry}`)} ${formatNumber(post.counts[entry])}`}
                  isSelected={entry === status}
                  onPress={() => setSelectedStatus(entry)}
                />
              ))}
            </ChipScroller>
          )}
        </>
      }
      renderItem={(result) => <DealerResultRow result={result} />}
      empty={{
        icon: "location-outline",
        title: t("brandPosts.results.emptyTitle"),
        message: t("brandPosts.results.emptyMessage"),
      }}
    />
  );
}

function PostCard({ post }: { post: BrandPostDetail }): ReactElement {
  const { formatInstant } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <AdoptionSummary post={post} />
      </Card>
      <BottomSheet isOpen={isOpen} title={post.title} onClose={() => setIsOpen(false)}>
        <Card isFlush>
          <MediaCarousel media={post.media} />
        </Card>
        {post.caption !== "" && <CaptionText text={post.caption} />}
        <AppText variant="caption" isSecondary>
          {[post.authorName, formatInstant(post.createdAt)].filter(Boolean).join(" · ")}
        </AppText>
      </BottomSheet>
    </>
  );
}
