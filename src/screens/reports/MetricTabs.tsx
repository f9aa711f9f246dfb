import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Report, ReportMetric } from "../../api/generated";
import { AppText, type AppTextProps } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { REPORT_METRICS, useReportFormat } from "./useReportFormat";

/** The largest type in which figures of this combined length fit a 360 dp screen. */
function chooseFigureVariant(characterCount: number): AppTextProps["variant"] {
  if (characterCount <= 21) {
    return "figure";
  }
  return characterCount <= 28 ? "subheading" : "label";
}

interface Props {
  report: Report;
  metric: ReportMetric;
  onChange(metric: ReportMetric): void;
}

function Change({ metric, change }: { metric: ReportMetric; change: number }): ReactElement {
  const { t } = useTranslation();
  const size = useReportFormat().formatChange(metric, change);
  const trendColor = change > 0 ? colors.success : colors.error;
  // More spend is neither good nor bad.
  const color = metric === "spend" || change === 0 ? colors.secondaryText : trendColor;
  return (
    <Row gap="xs" aria-label={t(change < 0 ? "reports.decrease" : "reports.increase", { size })}>
      {change !== 0 && (
        <Icon name={change > 0 ? "caret-up" : "caret-down"} size={12} color={color} />
      )}
      <AppText variant="caption" color={color}>
        {size}
      </AppText>
    </Row>
  );
}

/** The headline totals. Pressing one charts it. */
export function MetricTabs({ report, metric, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMetric } = useReportFormat();
  const figures = REPORT_METRICS.map((name) => formatMetric(name, report.totals[name]));
  const variant = chooseFigureVariant(figures.join("").length);
  return (
    <Row role="tablist" align="stretch">
      {REPORT_METRICS.map((name, index) => {
        const isSelected = name === metric;
        const change = report.changes[name];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText variant="caption" isSecondary numberOfLines={1}>
              {t(`reports.metrics.${name}`)}
            </AppText>
            <AppText
              variant={variant}
              color={isSelected ? colors.primary : colors.text}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {figures[index]}
            </AppText>
            {change !== null && <Change metric={name} change={change} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selectedTab: { borderColor: colors.primary },
});
