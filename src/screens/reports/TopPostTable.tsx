import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TopPost } from "../../api/generated";
import { Thumbnail } from "../../components/Thumbnail";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { TableHeader, TableRow } from "./TableRow";

function useFigureLabels(): [string, string] {
  const { t } = useTranslation();
  return [t("reports.metrics.reach"), t("reports.rate")];
}

export function TopPostHeader(): ReactElement {
  const { t } = useTranslation();
  return <TableHeader title={t("common.formats.post")} figures={useFigureLabels()} />;
}

export function TopPostRow(props: { post: TopPost; showsDealer: boolean }): ReactElement {
  const { content, metrics, publishedDate } = props.post;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatNumber, formatPercent } = useFormat();
  const details = `${t(`common.formats.${content.format}`)} · ${formatDate(publishedDate)}`;
  return (
    <TableRow
      leading={<Thumbnail uri={content.thumbnailUrl} size={44} />}
      title={content.title || t("common.untitled")}
      subtitle={props.showsDealer ? content.dealer.name : details}
      figures={[formatNumber(metrics.reach), formatPercent(metrics.engagementRate)]}
      figureLabels={useFigureLabels()}
      onPress={() => navigation.navigate("ContentDetail", { contentId: content.id })}
    />
  );
}
