import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AdDraft, AdQuote, MediaFile } from "../../../api/generated";
import { AdReviewDetails } from "../../../components/AdReviewDetails";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { ScreenScrollView } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { StatisticRow } from "../../../components/Statistic";
import { useFormat } from "../../../hooks/useFormat";
import { AdCreative } from "../AdCreative";

interface Props {
  draft: AdDraft;
  quote: AdQuote;
  media: MediaFile;
  text: string;
}

export function ReviewStep({ draft, quote, media, text }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <ScreenScrollView>
      <Card>
        <StatisticRow
          figures={[
            { label: t("ads.quickAd.totalCost"), value: formatMoney(quote.totalBudget) },
            { label: t("ads.quote.leftAfter"), value: formatMoney(quote.leftAfter) },
          ]}
        />
        <AppText variant="caption" isSecondary>
          {t("ads.quickAd.feesNote")}
        </AppText>
      </Card>
      <Card>
        <AdReviewDetails ad={{ isFinancingOffer: false, ...draft, ...quote }} />
      </Card>
      <Notice
        tone="info"
        message={t(quote.requiresApproval ? "ads.quickAd.approvalNote" : "ads.quickAd.reviewNote")}
      />
      <SectionHeader title={t("ads.quickAd.preview")} />
      <AdCreative media={media} text={text} />
    </ScreenScrollView>
  );
}
