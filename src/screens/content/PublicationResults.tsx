import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, StyleSheet } from "react-native";
import { showError } from "../../api/errors";
import type {
  ContentDetail,
  ContentMetrics,
  ContentPublication,
  Platform,
} from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Divider, Row } from "../../components/Layout";
import type { QueryState } from "../../components/QueryView";
import { StatisticRow } from "../../components/Statistic";
import { colors, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useUpdatedLabel } from "../../hooks/useUpdatedLabel";
import { PublicationFailure } from "./PublicationFailure";

interface Props {
  item: ContentDetail;
  metrics: QueryState<ContentMetrics>;
}

export function PublicationResults({ item, metrics }: Props): ReactElement | null {
  const { t } = useTranslation();
  const updatedLabel = useUpdatedLabel(metrics.data?.pulledAt);

  if (item.publications.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {item.publications.map((publication, index) => (
        <Fragment key={publication.platform}>
          {index > 0 && <Divider />}
          <Row gap="md" align="flex-start">
            <Icon
              name={`logo-${publication.platform}`}
              size={22}
              color={colors[publication.platform]}
            />
            <Column fill gap="xs">
              <PublicationTitle publication={publication} />
              {publication.state === "failed" && (
                <PublicationFailure item={item} publication={publication} />
              )}
              {publication.state === "published" && (
                <MetricsRow metrics={metrics.data} platform={publication.platform} />
              )}
            </Column>
          </Row>
        </Fragment>
      ))}
      {!!updatedLabel && (
        <AppText variant="caption" isSecondary>
          {updatedLabel}
        </AppText>
      )}
      {!metrics.data && !!metrics.error && (
        <Button
          variant="text"
          icon="refresh"
          label={t("content.metrics.reload")}
          isLoading={metrics.isFetching}
          onPress={metrics.refetch}
        />
      )}
    </Card>
  );
}

function PublicationTitle({ publication }: { publication: ContentPublication }): ReactElement {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormat();
  const { state, publishedTime, permalink, failureCode } = publication;
  const platform = t(`common.platforms.${publication.platform}`);
  const key = state === "failed" && failureCode === "could_not_confirm" ? "unconfirmed" : state;
  return (
    <Row align="flex-start">
      <Column fill>
        <AppText variant="label" color={state === "failed" ? colors.error : colors.text}>
          {t(`content.publication.${key}`, { platform })}
        </AppText>
        {publishedTime && (
          <AppText variant="caption" isSecondary>
            {formatZonedTime(publishedTime)}
          </AppText>
        )}
      </Column>
      {state === "publishing" && <ActivityIndicator color={colors.primary} />}
      {permalink !== null && (
        <Button
          variant="text"
          label={t("content.publication.open")}
          accessibilityLabel={t("content.publication.openOn", { platform })}
          onPress={() => Linking.openURL(permalink).catch(showError)}
          style={styles.link}
        />
      )}
    </Row>
  );
}

function MetricsRow({
  metrics,
  platform,
}: {
  metrics: ContentMetrics | undefined;
  platform: Platform;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const values = metrics?.platforms.find((entry) => entry.platform === platform);
  if (metrics && !values) {
    return <AppText isSecondary>{t("content.metrics.notPulled")}</AppText>;
  }
  const figures = [
    { label: t("content.metrics.reach"), value: formatNumber(values?.reach) },
    { label: t("content.metrics.engagements"), value: formatNumber(values?.engagements) },
    { label: t("content.metrics.rate"), value: formatPercent(values?.engagementRate) },
  ];
  return <StatisticRow isCompact figures={figures} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  link: { marginVertical: -spacing.md, justifyContent: "flex-end" },
});
