import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useOffers } from "../../api/brandPosts";
import { Column } from "../../components/Layout";
import { SectionHeader } from "../../components/SectionHeader";
import { spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/routes";
import { OfferCard } from "./offers/OfferCard";

const CARD_WIDTH = 140;

/** The dealer's newest offers, the unused ones first. Renders nothing without an offer. */
export function OfferCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offers = useOffers({}).data?.pages[0]?.items ?? [];
  const unused = offers.filter(({ contentState }) => !contentState || contentState === "draft");

  if (offers.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeader
        title={t("common.fromHeadquarters")}
        action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("Offers") }}
      />
      <FlatList
        horizontal
        data={[...new Set([...unused, ...offers])]}
        renderItem={({ item }) => <OfferCard offer={item} width={CARD_WIDTH} />}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
