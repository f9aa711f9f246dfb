import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { AdPauseFailure, AdPauseProgress } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { MenuRow } from "../../components/Menu";
import { Notice } from "../../components/Notice";
import { ProgressBar } from "../../components/ProgressBar";
import { colors } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/routes";

export function AdProgressCard({ progress }: { progress: AdPauseProgress }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pausedCount, totalCount, failures } = progress;

  if (totalCount === 0) {
    return null;
  }
  const isDone = pausedCount === totalCount;
  const label = t("suspensions.ads.progress", { pausedCount, totalCount });
  const describeFailure = ({ code, message }: AdPauseFailure) =>
    code === "reconnect_required"
      ? t("suspensions.ads.reconnect")
      : (message ?? t("suspensions.ads.unavailable"));
  return (
    <Card>
      <Row style={styles.heading}>
        <AppText variant="subheading">{t("suspensions.ads.title")}</AppText>
        <AppText isSecondary>{label}</AppText>
      </Row>
      <ProgressBar
        label={label}
        fraction={pausedCount / totalCount}
        color={isDone ? colors.success : colors.warning}
      />
      {failures.length > 0 ? (
        <Notice message={t("suspensions.ads.failed")} />
      ) : (
        <AppText variant="caption" isSecondary>
          {isDone ? t("suspensions.ads.done") : t("suspensions.ads.waiting")}
        </AppText>
      )}
      {failures.map((failure) => (
        <MenuRow
          key={failure.adId}
          label={failure.dealerName}
          description={`${failure.title}\n${describeFailure(failure)}`}
          onPress={() => navigation.navigate("AdDetail", { adId: failure.adId })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: "wrap", justifyContent: "space-between" },
});
