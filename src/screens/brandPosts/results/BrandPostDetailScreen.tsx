import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBrandPost, useDealerResults, type BrandPostScope } from "../../../api/brandPosts";
import { isAccessLost } from "../../../api/errors";
import type { AdoptionStatus, BrandPostDetail } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { Chip, ChipScroller } from "../../../components/Chip";
import { StackHeader } from "../../../components/Header";
import { PagedList } from "../../../components/PagedList";
import { QueryView } from "../../../components/QueryView";
import { RegionSelector } from "../../../components/RegionSelector";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { useFormat } from "../../../hooks/useFormat";
import type { ScreenProps } from "../../../navigation/routes";
import { useSelectedRegion } from "../../../stores/region";
import { BrandPostActions } from "./BrandPostActions";
import { DealerResultRow, EngagementFigures } from "./DealerResultRow";
import { PostCard } from "./PostCard";
import { listUsedStatuses } from "./statuses";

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
  const statuses = listUsedStatuses(post);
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
