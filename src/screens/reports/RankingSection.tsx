import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RankingGroup, ReportMetric } from "../../api/generated";
import { useRanking, type ReportFilter } from "../../api/reports";
import { Card } from "../../components/Card";
import { Chip, ChipGroup } from "../../components/Chip";
import { QueryView } from "../../components/QueryView";
import { SectionHeader } from "../../components/SectionHeader";
import { RowSkeleton } from "../../components/Skeleton";
import { useAppNavigation } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { RankingHeader, RankingRow } from "./RankingTable";

const PREVIEW_ROW_COUNT = 5;
const GROUPS: RankingGroup[] = ["region", "dealer"];

interface Props {
  filter: ReportFilter;
  sortBy: ReportMetric;
}

export function RankingSection({ filter, sortBy }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRegions = useProfile().regions.length > 1 && !filter.regionId;
  const [selectedGroup, setSelectedGroup] = useState<RankingGroup>("region");
  const order = { groupBy: hasRegions ? selectedGroup : "dealer", sortBy };
  const ranking = useRanking(filter, order);
  const openRanking = () => navigation.push("ReportRanking", { ...filter, ...order });
  return (
    <>
      <SectionHeader
        title={t("reports.ranking")}
        action={{ label: t("common.seeAll"), onPress: openRanking }}
      />
      {hasRegions && (
        <ChipGroup>
          {GROUPS.map((group) => (
            <Chip
              key={group}
              label={t(`reports.groupTabs.${group}`)}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </ChipGroup>
      )}
      <QueryView query={ranking} skeleton={<RowSkeleton rowCount={3} />}>
        {({ pages }) => (
          <Card isFlush>
            <RankingHeader order={order} />
            {pages[0]?.items.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
              <RankingRow
                key={entry.id}
                entry={entry}
                topEntry={pages[0]?.items[0]}
                filter={filter}
                order={order}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}
