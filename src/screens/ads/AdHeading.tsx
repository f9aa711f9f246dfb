import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Ad } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { Thumbnail } from "../../components/Thumbnail";
import { useFormat } from "../../hooks/useFormat";
import { useProfile } from "../../stores/session";
import { preventLineBreaks } from "../../utils/preventLineBreaks";
import { AdStatusBadge } from "./AdStatusBadge";

export function AdHeading({ ad }: { ad: Ad }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isHeadquarters = useProfile().role !== "dealer";
  return (
    <Row gap="md">
      <Thumbnail uri={ad.media.thumbnailUrl} />
      <Column fill gap="xs">
        {isHeadquarters && (
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {ad.dealer.name}
          </AppText>
        )}
        <Row>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {ad.title || t("common.untitled")}
          </AppText>
          <AdStatusBadge ad={ad} />
        </Row>
        <AppText variant="caption" isSecondary>
          {t("ads.list.details", {
            objective: t(`ads.objectives.${ad.objective}`),
            radius: ad.radiusKm,
            date: preventLineBreaks(formatDate(ad.endDate)),
          })}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
