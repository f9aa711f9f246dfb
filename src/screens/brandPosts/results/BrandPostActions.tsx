import * as Haptics from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useCancelBrandPost,
  useRetryBrandPost,
  type BrandPostScope,
} from "../../../api/brandPosts";
import type { BrandPostDetail, BrandPostRetryResult } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Layout";
import { OfflineHint } from "../../../components/OfflineHint";
import { useIsOnline } from "../../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../../stores/feedback";

interface Props {
  post: BrandPostDetail;
  scope: BrandPostScope;
}

export function BrandPostActions({ post, scope }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useRetryBrandPost();
  const cancel = useCancelBrandPost(() => showSnackbar(t("brandPosts.results.cancelled")));
  const { total, published, skipped, cancelled, failed } = post.counts;
  const actionLabel = t(`brandPosts.results.${published > 0 ? "cancel" : "cancelAll"}`);

  function showRetryResult({ retriedCount, skippedCount }: BrandPostRetryResult): void {
    const message =
      skippedCount > 0
        ? t("brandPosts.results.partlyRetried", { retriedCount, skippedCount })
        : t("brandPosts.results.retried", { count: retriedCount });
    showSnackbar(message, { isError: skippedCount > 0 });
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("brandPosts.results.cancelTitle", {
        count: total - published - skipped - cancelled,
      }),
      message: t("brandPosts.results.cancelMessage"),
      confirmLabel: actionLabel,
      cancelLabel: t("brandPosts.results.keep"),
    });
    if (isConfirmed) {
      void Haptics.selectionAsync();
      cancel.mutate(scope);
    }
  }

  return (
    <>
      <OfflineHint />
      <Row align="stretch">
        <Button
          fill
          variant="secondary"
          label={actionLabel}
          disabled={!isOnline || retry.isPending}
          isLoading={cancel.isPending}
          onPress={confirmCancellation}
        />
        {failed > 0 && (
          <Button
            fill
            label={t("brandPosts.results.retry", { failedCount: failed })}
            disabled={!isOnline || cancel.isPending}
            isLoading={retry.isPending}
            onPress={() => retry.mutate(scope, { onSuccess: showRetryResult })}
          />
        )}
      </Row>
    </>
  );
}
