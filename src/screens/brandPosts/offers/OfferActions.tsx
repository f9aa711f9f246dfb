import * as Haptics from "expo-haptics";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDraftOffer, useSubmitOffer } from "../../../api/brandPosts";
import { describeError, showError } from "../../../api/errors";
import type { OfferDetail } from "../../../api/generated";
import { useActiveSuspensions } from "../../../api/suspensions";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Layout";
import { LocalTimeFields } from "../../../components/LocalTimeFields";
import { Notice } from "../../../components/Notice";
import { OfflineHint } from "../../../components/OfflineHint";
import { useLocalTime } from "../../../hooks/useToday";
import { useAppNavigation } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../../stores/feedback";
import { suggestLocalTime } from "../../../utils/suggestLocalTime";

export function OfferActions({ offer }: { offer: OfferDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isSuspended = !!useActiveSuspensions({}).data?.items.length;
  const draft = useDraftOffer();
  const submit = useSubmitOffer();
  const currentLocalTime = useLocalTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [localTime, setLocalTime] = useState(() =>
    suggestLocalTime(currentLocalTime, offer.expiresOn),
  );
  const path = { brand_post_id: offer.id };
  const isDisabled = !isOnline || draft.isPending || submit.isPending;

  // A live update can unmount these buttons before the response arrives, which would drop the
  // callbacks of `mutate`.
  async function submitOffer(scheduledLocalTime: string | null, message: string): Promise<void> {
    await submit.mutateAsync({ path, body: { scheduledLocalTime } });
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    setIsSheetOpen(false);
    showSnackbar(message);
  }

  async function confirmPublishing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("brandPosts.offers.publishTitle"),
      message: t("brandPosts.offers.publishMessage"),
      confirmLabel: t("brandPosts.offers.publish"),
    });
    if (isConfirmed) {
      await submitOffer(null, t("brandPosts.offers.publishing")).catch(showError);
    }
  }

  function scheduleOffer(): void {
    // The sheet displays `submit.error`.
    submitOffer(localTime, t("brandPosts.offers.scheduled")).catch(() => undefined);
  }

  function openSheet(): void {
    submit.reset();
    setIsSheetOpen(true);
  }

  function editOffer(): void {
    draft.mutate(
      { path },
      { onSuccess: ({ id }) => navigation.navigate("Composer", { contentId: id }) },
    );
  }

  return (
    <>
      <OfflineHint />
      <Row>
        <Button
          fill
          variant="secondary"
          icon="create-outline"
          label={t("common.edit")}
          disabled={isDisabled}
          isLoading={draft.isPending}
          onPress={editOffer}
        />
        <Button
          fill
          variant="secondary"
          icon="calendar-outline"
          label={t("brandPosts.offers.schedule")}
          disabled={isDisabled}
          onPress={openSheet}
        />
      </Row>
      <Button
        label={t("common.publishNow")}
        disabled={isDisabled || isSuspended}
        isLoading={submit.isPending && !isSheetOpen}
        onPress={confirmPublishing}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t("brandPosts.offers.scheduleTitle")}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t("brandPosts.offers.schedule")}
            disabled={!isOnline}
            isLoading={submit.isPending}
            onPress={scheduleOffer}
          />
        }
      >
        <LocalTimeFields
          value={localTime}
          maximumDate={offer.expiresOn ?? undefined}
          onChange={setLocalTime}
        />
        {submit.error && <Notice message={describeError(submit.error)} />}
        <OfflineHint />
      </BottomSheet>
    </>
  );
}
