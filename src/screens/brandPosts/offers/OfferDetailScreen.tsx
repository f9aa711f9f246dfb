import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOffer } from "../../../api/brandPosts";
import { isAccessLost, translateErrorCode } from "../../../api/errors";
import type { OfferDetail } from "../../../api/generated";
import { ContentRow } from "../../../components/ContentRow";
import { StackHeader } from "../../../components/Header";
import { Notice } from "../../../components/Notice";
import { PostPreview } from "../../../components/PostPreview";
import { QueryView } from "../../../components/QueryView";
import { PreviewSkeleton } from "../../../components/review/PreviewSkeleton";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { useAppNavigation, type ScreenProps } from "../../../navigation/routes";
import { useProfile } from "../../../stores/session";
import { SuspensionBanner } from "../../suspensions/SuspensionBanner";
import { PostFacts } from "../PostFacts";
import { OfferActions } from "./OfferActions";

export function OfferDetailScreen({ route }: ScreenProps<"OfferDetail">): ReactElement {
  const { t } = useTranslation();
  const query = useOffer(route.params.brandPostId);
  const offer = isAccessLost(query.error) ? undefined : query.data;
  const subtitle = t("common.fromHeadquarters");
  return (
    <Screen
      header={<StackHeader title={offer?.title ?? subtitle} subtitle={offer && subtitle} />}
      footer={offer?.isUnused && !offer.blocker && <OfferActions offer={offer} />}
    >
      <SuspensionBanner />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<PreviewSkeleton />}>
          {(data) => <OfferContent offer={data} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function OfferContent({ offer }: { offer: OfferDetail }): ReactElement {
  const { dealer } = useProfile();
  return (
    <>
      <OfferStatus offer={offer} />
      <PostFacts post={offer} />
      <PostPreview
        platform={offer.platforms.includes("facebook") ? "facebook" : "instagram"}
        format={offer.format}
        accountName={dealer?.name ?? ""}
        caption={offer.caption ?? ""}
        media={offer.media}
      />
    </>
  );
}

function OfferStatus({ offer }: { offer: OfferDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { dealer } = useProfile();
  const { content, blocker } = offer;

  if (content && !offer.isUnused) {
    const openContent = () => navigation.navigate("ContentDetail", { contentId: content.id });
    return <ContentRow showsDate item={content} onPress={openContent} />;
  }
  if (blocker) {
    const connect = {
      label: t("brandPosts.offers.connect"),
      onPress: () => navigation.navigate("ConnectAccounts"),
    };
    return (
      <Notice
        tone="warning"
        title={t("brandPosts.offers.blocked")}
        message={translateErrorCode(blocker)}
        action={blocker.code === "no_connected_account" ? connect : undefined}
      />
    );
  }
  return dealer?.requiresApproval ? (
    <Notice tone="success" message={t("brandPosts.offers.preapproved")} />
  ) : null;
}
