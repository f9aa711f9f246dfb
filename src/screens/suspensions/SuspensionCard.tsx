import * as Haptics from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SuspensionSummary } from "../../api/generated";
import { useResumePublishing } from "../../api/suspensions";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconCircle } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { StatusBadge } from "../../components/StatusBadge";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";

export function SuspensionCard({ suspension }: { suspension: SuspensionSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { region, reason, authorName, createdAt, resumedAt } = suspension;
  const name = region?.name ?? t("suspensions.wholeNetwork");
  const tone = resumedAt ? "neutral" : "warning";
  const period = [createdAt, resumedAt].filter((instant) => instant !== null).map(formatInstant);
  return (
    <Card>
      <Row gap="md">
        <IconCircle name={resumedAt ? "play" : "pause"} tone={tone} />
        <Column fill>
          <AppText variant="subheading">{name}</AppText>
          {authorName !== null && (
            <AppText variant="caption" isSecondary>
              {authorName}
            </AppText>
          )}
        </Column>
        <StatusBadge
          label={resumedAt ? t("suspensions.resumed") : t("suspensions.suspended")}
          tone={tone}
        />
      </Row>
      <AppText>{reason}</AppText>
      <AppText variant="caption" isSecondary>
        {period.join(" – ")}
      </AppText>
      {suspension.canResume && <ResumeButton suspension={suspension} />}
      {!suspension.canResume && !resumedAt && (
        <AppText variant="captionStrong" isSecondary>
          {t("suspensions.adminOnly")}
        </AppText>
      )}
    </Card>
  );
}

function ResumeButton({ suspension }: { suspension: SuspensionSummary }): ReactElement {
  const { id, region } = suspension;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resume = useResumePublishing(() => showSnackbar(t("suspensions.resume.done")));

  async function confirmResume(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: region
        ? t("suspensions.resume.regionTitle", { name: region.name })
        : t("suspensions.resume.networkTitle"),
      message: t("suspensions.resume.message"),
      confirmLabel: t("suspensions.resume.confirm"),
    });
    if (isConfirmed) {
      void Haptics.selectionAsync();
      resume.mutate({ path: { suspension_id: id } });
    }
  }

  return (
    <Button
      variant="secondary"
      icon="play-outline"
      label={t("suspensions.resume.action")}
      disabled={!isOnline}
      isLoading={resume.isPending}
      onPress={confirmResume}
    />
  );
}
