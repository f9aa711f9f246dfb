import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCapChanges } from "../../../api/budgetCaps";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Column } from "../../../components/Layout";
import { QueryView } from "../../../components/QueryView";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { useFormat } from "../../../hooks/useFormat";

export function CapHistory({ dealerId }: { dealerId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormat();
  const query = useCapChanges(dealerId);
  const changes = query.data?.pages.flatMap((page) => page.items) ?? [];
  return (
    <Column gap="md">
      <AppText role="heading" variant="subheading">
        {t("ads.caps.history")}
      </AppText>
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={36} />
          </Skeleton>
        }
      >
        {() => changes.length === 0 && <AppText isSecondary>{t("ads.caps.noHistory")}</AppText>}
      </QueryView>
      {changes.map((change) => (
        <Column key={change.id} accessible>
          <AppText variant="label">
            {formatMoney(change.previousCap)} → {formatMoney(change.cap)}
          </AppText>
          <AppText variant="caption" isSecondary>
            {change.actorName} · {formatInstant(change.createdAt)}
          </AppText>
        </Column>
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t("ads.caps.olderChanges")}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
