import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { translateErrorCode } from "../../api/errors";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import type { ReviewResult } from "../../components/review/useReview";
import { colors } from "../../constants/theme";

/** The result of a bulk decision per item, refusals first. Opens only if there is a refusal. */
export function ResultSheet({
  results,
  onClose,
}: {
  results: ReviewResult[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const refused = results.filter(({ error }) => error);
  const decided = results.filter(({ error }) => !error);
  return (
    <BottomSheet
      isOpen={refused.length > 0}
      title={t("approvals.results", { decided: decided.length, total: results.length })}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      {[...refused, ...decided].map(({ approvalId, dealerName, title, error }) => (
        <Row key={approvalId} accessible gap="md" align="flex-start">
          <Icon
            name={error ? "alert-circle" : "checkmark-circle"}
            color={error ? colors.error : colors.success}
          />
          <Column fill>
            <AppText variant="label">{title || t("common.untitled")}</AppText>
            <AppText variant="caption" isSecondary>
              {dealerName}
            </AppText>
            {error && (
              <AppText color={colors.error}>
                {translateErrorCode(error.fieldErrors[0] ?? error)}
              </AppText>
            )}
          </Column>
        </Row>
      ))}
    </BottomSheet>
  );
}
