import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PanelDealer } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { ProgressBar } from "../../components/ProgressBar";
import { Statistic } from "../../components/Statistic";
import { StatusBadge } from "../../components/StatusBadge";
import { CONNECTION_STATUS_TONES } from "../../constants/connectionStatuses";
import { colors, tones } from "../../constants/theme";
import { useAbbreviatedFormat } from "../../hooks/useAbbreviatedFormat";
import { useFormat } from "../../hooks/useFormat";

const MAX_FIGURE_LENGTH = 9;

interface Props {
  dealer: PanelDealer;
  onPress(): void;
}

export function DealerCard({ dealer, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatNumber } = useAbbreviatedFormat(MAX_FIGURE_LENGTH);
  const spentFraction = Number(dealer.spent) / Number(dealer.cap);
  const committedFraction = Number(dealer.committed) / Number(dealer.cap);
  return (
    <Card onPress={onPress}>
      <Row>
        <Column fill>
          <AppText variant="subheading">{dealer.name}</AppText>
        </Column>
        <StatusBadge
          label={t(`accounts.statuses.${dealer.connectionStatus}`)}
          tone={CONNECTION_STATUS_TONES[dealer.connectionStatus]}
        />
      </Row>
      <Row gap="xs" align="flex-start">
        <Statistic isCompact label={t("panel.posts")} value={formatNumber(dealer.weekPostCount)} />
        <Statistic isCompact label={t("panel.reach")} value={formatNumber(dealer.reach)} />
        <Statistic isCompact label={t("panel.pending")} value={formatNumber(dealer.pendingCount)} />
      </Row>
      <Row>
        <Column fill>
          <ProgressBar
            label={t("home.budgetUsed")}
            fraction={spentFraction}
            secondaryFraction={committedFraction - spentFraction}
            color={dealer.isNearCap ? colors.warning : colors.primary}
          />
        </Column>
        <AppText variant="caption" isSecondary>
          {t("panel.spendOfCap", {
            spent: formatMoney(dealer.spent),
            cap: formatMoney(dealer.cap),
          })}
        </AppText>
      </Row>
      {dealer.isNearCap && (
        <AppText variant="captionStrong" color={tones.warning.color}>
          {t("panel.nearCap", { committed: formatMoney(dealer.committed) })}
        </AppText>
      )}
    </Card>
  );
}
