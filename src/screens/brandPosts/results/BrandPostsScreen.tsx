import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBrandPosts } from "../../../api/brandPosts";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { StackHeader } from "../../../components/Header";
import { OfflineHint } from "../../../components/OfflineHint";
import { PagedList } from "../../../components/PagedList";
import { RegionSelector } from "../../../components/RegionSelector";
import { Screen } from "../../../components/Screen";
import { useAppNavigation } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { useSelectedRegion } from "../../../stores/region";
import { AdoptionSummary } from "./AdoptionSummary";

export function BrandPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useBrandPosts(useSelectedRegion()?.id);
  return (
    <Screen
      header={
        <StackHeader title={t("brandPosts.title")}>
          <RegionSelector />
        </StackHeader>
      }
      footer={
        <>
          <OfflineHint />
          <Button
            icon="add"
            label={t("brandPosts.create")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("BrandPostForm")}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={(post) => (
          <Card onPress={() => navigation.navigate("BrandPostDetail", { brandPostId: post.id })}>
            <AdoptionSummary post={post} />
          </Card>
        )}
        empty={{
          icon: "albums-outline",
          title: t("brandPosts.emptyTitle"),
          message: t("brandPosts.emptyMessage"),
        }}
      />
    </Screen>
  );
}
