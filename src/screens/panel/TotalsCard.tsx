import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { PanelTotals } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Divider, Row } from "../../components/Layout";
import { Skeleton } from "../../components/Skeleton";
import { StatisticRow } from "../../components/Statistic";
import { spacing } from "../../constants/theme";
import { useAbbreviatedFormat } from "../../hooks/useAbbreviatedFormat";
import { useUpdatedLabel } from "../../hooks/useUpdatedLabel";
import { useAppNavigation } from "../../navigation/routes";
import { FigureSkeletons } from "./PanelSkeleton";

// An exact total can be compared with the rows, so only a longer one is abbreviated.
const MAX_EXACT_LENGTH = 8;

interface Props {
  totals: PanelTotals | undefined;
  isLoading: boolean;
}

export function TotalsCard({ totals, isLoading }: Props): ReactElement {
  const { t } = useTranslation();
  const updatedLabel = useUpdatedLabel(totals?.pulledAt);
  const { formatMoney, formatNumber } = useAbbreviatedFormat(MAX_EXACT_LENGTH);
  const navigation = useAppNavigation();
  const figures = [
    { label: t("panel.reach"), value: formatNumber(totals?.reach) },
    { label: t("panel.spend"), value: formatMoney(totals?.spent) },
    { label: t("panel.pending"), value: formatNumber(totals?.pendingCount) },
  ];
  return (
    <Card>
      {isLoading ? (
        <Skeleton>
          <FigureSkeletons height={42} />
        </Skeleton>
      ) : (
        <StatisticRow figures={figures} />
      )}
      <Divider />
      <Row style={styles.footer}>
        <Column style={styles.age}>
          {!!updatedLabel && (
            <AppText variant="caption" isSecondary>
              {updatedLabel}
            </AppText>
          )}
        </Column>
        <Button
          variant="text"
          icon="paper-plane-outline"
          label={t("panel.brandPosts")}
          onPress={() => navigation.navigate("BrandPosts")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  age: { paddingVertical: spacing.sm },
  footer: {
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 0,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
