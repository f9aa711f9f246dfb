import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DealerHome, HomeReach } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { ProgressBar } from "../../components/ProgressBar";
import { RowSkeleton, Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Sparkline } from "../../components/Sparkline";
import { colors } from "../../constants/theme";
import { useAbbreviatedFormat } from "../../hooks/useAbbreviatedFormat";
import { useFormat } from "../../hooks/useFormat";
import { useAge } from "../../hooks/useUpdatedLabel";

// Longer figures take a smaller font.
const MAX_LARGE_FIGURE_LENGTH = 9;
const MAX_TILE_FIGURE_LENGTH = 11;

interface Props {
  home: DealerHome;
  onOpenReach(): void;
  onOpenApprovals(): void;
  onOpenBudget?(): void;
}

export function HomeFigures({ home, ...actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useAbbreviatedFormat(MAX_TILE_FIGURE_LENGTH);
  const { budget } = home;
  const cap = Number(budget.cap);
  return (
    <>
      <ReachCard reach={home.reach} onPress={actions.onOpenReach} />
      <Row gap="md" align="stretch">
        <Card onPress={actions.onOpenBudget} style={styles.tile}>
          <TileFigure label={t("home.budgetLeft")} value={formatMoney(budget.left)} />
          <Column gap="sm">
            <ProgressBar
              label={t("home.budgetUsed")}
              fraction={Number(budget.spent) / cap}
              secondaryFraction={Number(budget.reserved) / cap}
            />
            <AppText variant="caption" isSecondary>
              {t("home.ofCap", { cap: formatMoney(budget.cap) })}
            </AppText>
          </Column>
        </Card>
        <Card onPress={actions.onOpenApprovals} style={styles.tile}>
          <TileFigure label={t("home.pendingApprovals")} value={formatNumber(home.pendingCount)} />
          <AppText variant="label" color={colors.primary}>
            {t("common.seeAll")}
          </AppText>
        </Card>
      </Row>
    </>
  );
}

function TileFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      <AppText
        variant={value.length > MAX_LARGE_FIGURE_LENGTH ? "subheading" : "figure"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </Column>
  );
}

function ReachCard({ reach, onPress }: { reach: HomeReach; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const age = useAge(reach.pulledAt);
  const total = formatNumber(reach.total);
  const change = reach.changePercentage;
  return (
    <Card onPress={onPress}>
      <Row>
        <Column fill>
          <AppText variant="caption" isSecondary>
            {t("home.reach")}
          </AppText>
          <AppText
            variant={total.length > MAX_LARGE_FIGURE_LENGTH ? "figure" : "display"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {total}
          </AppText>
          <AppText variant="caption" isSecondary>
            {change !== null && (
              <>
                {change === 0 ? (
                  formatPercent(0)
                ) : (
                  <AppText
                    variant="captionStrong"
                    color={change < 0 ? colors.error : colors.success}
                  >
                    {change < 0 ? "▼" : "▲"} {formatPercent(Math.abs(change))}
                  </AppText>
                )}
                {" · "}
              </>
            )}
            {age ?? t("home.noActivity")}
          </AppText>
        </Column>
        {reach.total !== null && <Sparkline values={reach.dailyValues} width={120} />}
      </Row>
    </Card>
  );
}

export function HomeSkeleton(): ReactElement {
  const figure = (
    <>
      <SkeletonBlock width={100} height={12} />
      <SkeletonBlock width={80} height={28} />
      <SkeletonBlock width={110} height={12} />
    </>
  );
  return (
    <>
      <Skeleton>
        <Card>{figure}</Card>
        <Row gap="md">
          <Card style={styles.tile}>{figure}</Card>
          <Card style={styles.tile}>{figure}</Card>
        </Row>
        <SkeletonBlock width={90} height={22} />
      </Skeleton>
      <RowSkeleton rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, justifyContent: "space-between" } });
