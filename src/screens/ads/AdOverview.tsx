import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import type { Ad, AdProblemCode } from "../../api/generated";
import { AdReviewDetails } from "../../components/AdReviewDetails";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Divider } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { StatisticRow } from "../../components/Statistic";
import { useFormat } from "../../hooks/useFormat";
import { useUpdatedLabel } from "../../hooks/useUpdatedLabel";
import { useAppNavigation } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { AdCommandButton } from "./AdActions";
import { AdCreative } from "./AdCreative";
import { AdFigures, hasResults } from "./AdFigures";
import { AdHeading } from "./AdHeading";
import { describeAdNotices } from "./adNotices";

const ADS_MANAGER_URL = "https://www.facebook.com/adsmanager";
const META_URLS: Partial<Record<AdProblemCode, string>> = {
  lead_terms_required: "https://www.facebook.com/ads/leadgen/tos",
  payment_method_required: "https://www.facebook.com/ads/manager/billing/payment_methods",
  delivery_issue: ADS_MANAGER_URL,
  paused_at_meta: ADS_MANAGER_URL,
};

function useProblemAction({ problem }: Ad) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useProfile().role !== "dealer" || !problem) {
    return undefined;
  }
  if (problem.code === "reconnect_required") {
    return { label: t("ads.reconnect"), onPress: () => navigation.navigate("ConnectAccounts") };
  }
  const url = META_URLS[problem.code];
  return url ? { label: t("ads.openMeta"), onPress: () => void Linking.openURL(url) } : undefined;
}

function SecondaryFigures({ ad }: { ad: Ad }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const impressions = { label: t("ads.results.impressions"), value: formatNumber(ad.impressions) };
  const objectiveFigures =
    ad.objective === "leads"
      ? [
          { label: t("ads.results.leads"), value: formatNumber(ad.leadCount) },
          { label: t("ads.results.costPerLead"), value: formatMoney(ad.costPerLead) },
        ]
      : [{ label: t("ads.results.engagements"), value: formatNumber(ad.engagements) }];
  return <StatisticRow isCompact figures={[impressions, ...objectiveFigures]} />;
}

export function AdOverview({ ad }: { ad: Ad }): ReactElement {
  const { t } = useTranslation();
  const updatedLabel = useUpdatedLabel(ad.resultsUpdatedAt);
  const problemAction = useProblemAction(ad);
  const isRunning = ad.state === "active" || ad.state === "paused";
  const canEnd = useProfile().role === "dealer" && isRunning;
  return (
    <>
      <Card>
        <Column gap="md">
          <AdHeading ad={ad} />
          {hasResults(ad) && (
            <>
              <AdFigures ad={ad} />
              <SecondaryFigures ad={ad} />
              <Divider />
              <AppText variant="caption" isSecondary>
                {updatedLabel ?? t("ads.results.none")}
              </AppText>
            </>
          )}
        </Column>
      </Card>
      {describeAdNotices(t, ad).map(({ title, message, tone }, index) => (
        <Notice
          key={title}
          title={title}
          message={message}
          tone={tone}
          action={index === 0 ? problemAction : undefined}
        />
      ))}
      <SectionHeader title={t("ads.detail.settings")} />
      <Card>
        <AdReviewDetails ad={ad} />
      </Card>
      <AdCreative media={ad.media} text={ad.text} />
      {canEnd && <AdCommandButton ad={ad} command="end" variant="text" />}
    </>
  );
}
