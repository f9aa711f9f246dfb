import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DealerHome, HomeItemList } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ContentRow } from "../../components/ContentRow";
import { IconCircle } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { SectionHeader } from "../../components/SectionHeader";
import { useAppNavigation } from "../../navigation/routes";

interface Props {
  home: DealerHome;
  onOpenCalendar?(): void;
}

export function HomeItems({ home, onOpenCalendar }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t("time.today")}
        action={onOpenCalendar && { label: t("tabs.Calendar"), onPress: onOpenCalendar }}
      />
      {home.todayItems.totalCount === 0 && (
        <Card>
          <Row gap="md">
            <IconCircle name="calendar-clear-outline" tone="neutral" />
            <Column fill>
              <AppText isSecondary>{t("home.nothingToday")}</AppText>
            </Column>
          </Row>
        </Card>
      )}
      <ItemList list={home.todayItems} onShowMore={onOpenCalendar} />
      {home.actionItems.totalCount > 0 && <SectionHeader title={t("home.needsAction")} />}
      <ItemList list={home.actionItems} showsDate onShowMore={onOpenCalendar} />
    </>
  );
}

interface ItemListProps {
  list: HomeItemList;
  showsDate?: boolean;
  onShowMore?(): void;
}

function ItemList({ list, showsDate, onShowMore }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hiddenCount = list.totalCount - list.items.length;
  const moreLabel = t("home.moreItems", { hiddenCount });
  return (
    <>
      {list.items.map((item) => (
        <ContentRow
          key={item.id}
          item={item}
          showsDate={showsDate}
          onPress={() => navigation.navigate("ContentDetail", { contentId: item.id })}
        />
      ))}
      {hiddenCount > 0 &&
        (onShowMore ? (
          <Button variant="text" label={moreLabel} onPress={onShowMore} />
        ) : (
          <AppText variant="caption" isSecondary isCentered>
            {moreLabel}
          </AppText>
        ))}
    </>
  );
}
