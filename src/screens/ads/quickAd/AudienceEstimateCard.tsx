import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAudienceEstimate } from "../../../api/ads";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { IconCircle } from "../../../components/Icon";
import { Column, Row } from "../../../components/Layout";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useFormat } from "../../../hooks/useFormat";
import type { QuickAdValues } from "./formValues";

// Each estimate counts against the ad account's rate limit at Meta.
const DEBOUNCE_MS = 700;

export function AudienceEstimateCard({ values }: { values: QuickAdValues }): ReactElement {
  const { objective, radiusKm, ageMin, ageMax } = values;
  const { t } = useTranslation();
  const { formatCompactNumber } = useFormat();
  const audience = useMemo(
    () => ({ objective, radiusKm, ageMin, ageMax }),
    [objective, radiusKm, ageMin, ageMax],
  );
  const { data, isLoading } = useAudienceEstimate(useDebouncedValue(audience, DEBOUNCE_MS));
  const range =
    data?.upperBound &&
    `${formatCompactNumber(data.lowerBound)} – ${formatCompactNumber(data.upperBound)}`;
  return (
    <Card>
      <Row gap="md">
        <IconCircle name="people-outline" />
        <Column fill aria-live="polite">
          {isLoading ? (
            <Skeleton>
              <SkeletonBlock width="60%" height={20} />
            </Skeleton>
          ) : (
            <AppText variant="label">
              {range ? t("ads.audience.people", { range }) : t("ads.audience.noEstimate")}
            </AppText>
          )}
          <AppText variant="caption" isSecondary>
            {t("ads.audience.estimate")}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
