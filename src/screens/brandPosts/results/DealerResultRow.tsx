import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { translateErrorCode } from "../../../api/errors";
import type { DealerResult, EngagementMetrics } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Layout";
import { StatisticRow } from "../../../components/Statistic";
import { StatusBadge } from "../../../components/StatusBadge";
import { useFormat } from "../../../hooks/useFormat";
import { useAppNavigation } from "../../../navigation/routes";
import { describePublicationFailure } from "../../../utils/publicationFailures";
import { STATUS_TONES } from "./statuses";

interface FiguresProps {
  metrics: EngagementMetrics;
  isCompact?: boolean;
}

export function EngagementFigures({ metrics, isCompact }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const figures = [
    { label: t("brandPosts.results.reach"), value: formatNumber(metrics.reach) },
    { label: t("brandPosts.results.engagements"), value: formatNumber(metrics.engagements) },
    { label: t("brandPosts.results.rate"), value: formatPercent(metrics.engagementRate) },
  ];
  return <StatisticRow isCompact={isCompact} figures={figures} />;
}

export function DealerResultRow({ result }: { result: DealerResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contentId, status, blocker, failure } = result;
  const explanation = blocker
    ? translateErrorCode(blocker)
    : status === "failed" && failure && describePublicationFailure(t, failure);
  return (
    <Card
      onPress={contentId ? () => navigation.navigate("ContentDetail", { contentId }) : undefined}
    >
      <Row>
        <AppText variant="label" style={styles.name}>
          {result.name}
        </AppText>
        <StatusBadge label={t(`brandPosts.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      {!!explanation && (
        <AppText variant="caption" isSecondary>
          {explanation}
        </AppText>
      )}
      {(status === "published" || result.metrics.reach !== null) && (
        <EngagementFigures isCompact metrics={result.metrics} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
