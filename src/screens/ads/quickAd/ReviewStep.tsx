import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AdDraft, AdQuote, MediaFile } from "../../../api/generated";
import { AdReviewDetails, DetailRow } from "../../../components/AdReviewDetails";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Divider, Row } from "../../../components/Layout";
import { Notice } from "../../../components/Notice";
import { ScreenScrollView } from "../../../components/Screen";
import { useFormat } from "../../../hooks/useFormat";
import { PostText } from "./PostStep";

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
        <Row gap="md">
          <PostText post={{ media, text, title: text.trim().split("\n")[0] ?? "" }} />
        </Row>
      </Card>
      <Card>
        <AdReviewDetails ad={{ isFinancingOffer: false, ...draft, ...quote }} />
        <Divider />
        <DetailRow label={t("ads.quote.leftAfter")} value={formatMoney(quote.leftAfter)} />
      </Card>
      <Notice
        tone="info"
        message={t(quote.requiresApproval ? "ads.quickAd.approvalNote" : "ads.quickAd.reviewNote")}
      />
      <AppText variant="caption" isSecondary>
        {t("ads.quickAd.feesNote")}
      </AppText>
    </ScreenScrollView>
  );
}
