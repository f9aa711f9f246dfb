import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { OfferSummary } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Column, Row } from "../../../components/Layout";
import { StatusBadge } from "../../../components/StatusBadge";
import { buildImageSource } from "../../../components/Thumbnail";
import { CONTENT_STATE_TONES } from "../../../constants/contentStates";
import { colors, spacing, type Tone } from "../../../constants/theme";
import { useAppNavigation } from "../../../navigation/routes";
import { PostFacts } from "../PostFacts";

/** With `width`, the compact card of a carousel. Without it, a full-width card. */
export function OfferCard({ offer, width }: { offer: OfferSummary; width?: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function getStatus(): { label: string; tone: Tone } {
    if (offer.contentState) {
      const label = t(`common.contentStates.${offer.contentState}`);
      return { label, tone: CONTENT_STATE_TONES[offer.contentState] };
    }
    return offer.blocker
      ? { label: t("brandPosts.offers.unavailable"), tone: "warning" }
      : { label: t("brandPosts.offers.ready"), tone: "accepted" };
  }

  return (
    <Card
      isFlush
      onPress={() => navigation.navigate("OfferDetail", { brandPostId: offer.id })}
      style={{ width }}
    >
      <Image
        aria-hidden
        source={buildImageSource(offer.thumbnailUrl)}
        recyclingKey={offer.id}
        style={styles.image}
      />
      {width ? (
        <Column style={styles.compactText}>
          <AppText variant="label" numberOfLines={1}>
            {offer.title}
          </AppText>
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {getStatus().label}
          </AppText>
        </Column>
      ) : (
        <Column gap="xs" style={styles.text}>
          <Row>
            <AppText variant="subheading" numberOfLines={2} style={styles.title}>
              {offer.title}
            </AppText>
            <StatusBadge {...getStatus()} />
          </Row>
          <PostFacts post={offer} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", aspectRatio: 1, backgroundColor: colors.fill },
  compactText: { padding: spacing.sm },
  title: { flex: 1 },
  text: { padding: spacing.md },
});
