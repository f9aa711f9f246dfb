import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Report, ReportMetric } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { colors, spacing, typography } from "../../constants/theme";
import { REPORT_METRICS, useReportFormat } from "./useReportFormat";

const FIGURE_VARIANTS = ["figure", "subheading"] as const;
// The padding of the screen and the card, and the gaps between the tabs.
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.md + spacing.sm);
// The engagement rate's tab is as wide as its label.
const RATE_LABEL_WIDTH = 98;
const CHARACTER_WIDTH_EM = 0.58;

/** The largest type in which `text` fits beside the engagement rate. */
function useFigureVariant(text: string) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = (width - HORIZONTAL_INSET) / fontScale - RATE_LABEL_WIDTH;
  const maxFontSize = availableWidth / (text.length * CHARACTER_WIDTH_EM);
  return FIGURE_VARIANTS.find((name) => typography[name].fontSize <= maxFontSize) ?? "label";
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
  const formatTotal = (name: ReportMetric) => formatMetric(name, report.totals[name]);
  const variant = useFigureVariant(formatTotal("reach") + formatTotal("spend"));
  return (
    <Row role="tablist" align="stretch" style={styles.tabs}>
      {REPORT_METRICS.map((name) => {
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
            <AppText variant="caption" isSecondary>
              {t(`reports.metrics.${name}`)}
            </AppText>
            <AppText variant={variant} color={isSelected ? colors.primary : colors.text}>
              {formatTotal(name)}
            </AppText>
            {change !== null && <Change metric={name} change={change} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    minWidth: 64,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selectedTab: { borderColor: colors.primary },
});
