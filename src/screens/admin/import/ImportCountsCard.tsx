import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportCounts } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { StatisticRow } from "../../../components/Statistic";
import { useFormat } from "../../../hooks/useFormat";

const CREATION_COUNTS = ["createdRegionCount", "createdDealerCount", "createdUserCount"] as const;
const UPDATE_COUNTS = ["updatedDealerCount", "updatedUserCount"] as const;

export function ImportCountsCard({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const creations = CREATION_COUNTS.map((name) => ({
    label: t(`admin.fields.${name}`),
    value: formatNumber(counts[name]),
  }));
  const updates = UPDATE_COUNTS.filter((name) => counts[name] > 0).map(
    (name) => `${t(`admin.fields.${name}`)}: ${formatNumber(counts[name])}`,
  );
  return (
    <Card>
      <StatisticRow figures={creations} />
      {updates.length > 0 && (
        <AppText variant="caption" isSecondary>
          {updates.join(" · ")}
        </AppText>
      )}
    </Card>
  );
}
