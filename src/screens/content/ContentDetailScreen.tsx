import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContent } from "../../api/content";
import { isAccessLost } from "../../api/errors";
import { useContentMetrics } from "../../api/metrics";
import { IconButton } from "../../components/Button";
import { StackHeader } from "../../components/Header";
import { QueryView } from "../../components/QueryView";
import { PreviewSkeleton } from "../../components/review/PreviewSkeleton";
import { ReviewFooter } from "../../components/review/ReviewFooter";
import { Screen, ScreenScrollView } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { ContentHistory } from "./ContentHistory";
import { ContentPreviewCard } from "./ContentPreviewCard";
import { DealerActions } from "./DealerActions";
import { PublicationResults } from "./PublicationResults";
import { StateNotice } from "./StateNotice";

export function ContentDetailScreen({ route }: ScreenProps<"ContentDetail">): ReactElement {
  const { contentId } = route.params;
  const { t } = useTranslation();
  const isDealer = useProfile().dealer !== null;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useContent(contentId);
  const item = isAccessLost(query.error) ? undefined : query.data;
  const hasPublishedPost = item?.publications.some(({ state }) => state === "published") ?? false;
  const metrics = useContentMetrics(contentId, hasPublishedPost);
  const hasActions = item !== undefined && item.actions.length > 0;

  function renderFooter(): ReactElement | null {
    if (hasActions) {
      return (
        <DealerActions
          item={item}
          isMenuOpen={isMenuOpen}
          onCloseMenu={() => setIsMenuOpen(false)}
        />
      );
    }
    if (isDealer || !item?.pendingApprovalId) {
      return null;
    }
    const { pendingApprovalId: approvalId, version, title, dealer } = item;
    return (
      <ReviewFooter
        target={{ approvalId, version, subjectType: "content", dealerName: dealer.name, title }}
        bannedWords={item.bannedWords}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={item ? t(`common.formats.${item.format}`) : t("content.title")}
          subtitle={isDealer ? undefined : item?.dealer.name}
        >
          {hasActions && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t("common.moreActions")}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </StackHeader>
      }
      footer={renderFooter()}
    >
      <ScreenScrollView
        onRefresh={() => Promise.all([query.refetch(), hasPublishedPost && metrics.refetch()])}
      >
        <QueryView query={query} skeleton={<PreviewSkeleton />}>
          {(detail) => {
            const results = <PublicationResults item={detail} metrics={metrics} />;
            // A failure needs the user's attention before the picture does.
            const isFailed = detail.state === "failed";
            return (
              <>
                <StateNotice item={detail} />
                {isFailed && results}
                <ContentPreviewCard item={detail} />
                {!isFailed && results}
                <ContentHistory item={detail} />
              </>
            );
          }}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
