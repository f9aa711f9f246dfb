import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAdQuote, useAdQuoteCheck, useCreateAd } from "../../../api/ads";
import { describeError, parseApiError } from "../../../api/errors";
import type { QuickAdSetup } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { StackHeader } from "../../../components/Header";
import { Row } from "../../../components/Layout";
import { Notice } from "../../../components/Notice";
import { OfflineHint } from "../../../components/OfflineHint";
import { Screen } from "../../../components/Screen";
import { StepIndicator } from "../../../components/StepIndicator";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { useIsStepSettled } from "../../../hooks/useIsStepSettled";
import { usePendingImport } from "../../../hooks/usePendingImport";
import { useUploadedMedia } from "../../../hooks/useUploadedMedia";
import { useAppNavigation } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { showSnackbar } from "../../../stores/feedback";
import { appendAttachments } from "../../../utils/attachments";
import { AudienceStep } from "./AudienceStep";
import { BudgetStep } from "./BudgetStep";
import {
  buildDraft,
  buildInitialValues,
  FEED_TARGET,
  findInvalidStep,
  STEPS,
  type QuickAdValues,
} from "./formValues";
import { PostStep } from "./PostStep";
import { ReviewStep } from "./ReviewStep";

// Errors that would appear while the user is still typing wait for a press on Next.
const DEFERRED_ERROR_CODES = ["required", "ad_link_invalid"];

export function QuickAdForm({ setup }: { setup: QuickAdSetup }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [adId] = useState(randomUUID);
  const [initialValues] = useState(() => buildInitialValues(setup, i18n.language));
  const [values, setValues] = useState(initialValues);
  const [stepIndex, setStepIndex] = useState(setup.post ? 1 : 0);
  const isStepSettled = useIsStepSettled(stepIndex);
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const allowLeaving = useDiscardConfirmation(values !== initialValues);

  const draft = useMemo(() => buildDraft(values, i18n.language), [values, i18n.language]);
  const liveQuote = useAdQuote(useDebouncedValue(draft)).data;
  const check = useAdQuoteCheck();
  const creation = useCreateAd();
  const isPending = check.isPending || creation.isPending;
  const importProps = usePendingImport((added) =>
    setValues((current) => ({
      ...current,
      attachments: appendAttachments(current.attachments, added, FEED_TARGET),
    })),
  );
  const uploadedFile = useUploadedMedia(values.attachments)?.[0];
  const post = values.source === "post" ? values.post : null;
  const media = values.source === "post" ? post?.media : uploadedFile;
  const step = STEPS[stepIndex]?.name;

  const stepProps = {
    values,
    limits: setup.limits,
    onChange: (changes: Partial<QuickAdValues>) =>
      setValues((current) => ({ ...current, ...changes })),
    quote: liveQuote && {
      ...liveQuote,
      fieldErrors: liveQuote.fieldErrors.filter(
        ({ code }) => showsAllErrors || !DEFERRED_ERROR_CODES.includes(code),
      ),
    },
  };

  function openStep(index: number, hasErrors = false): void {
    creation.reset();
    setStepIndex(index);
    setShowsAllErrors(hasErrors);
  }

  function openNextStep(): void {
    check.mutate(draft, {
      onSuccess: ({ fieldErrors }) => {
        const invalidIndex = findInvalidStep(fieldErrors);
        const isBlocked = invalidIndex >= 0 && invalidIndex <= stepIndex;
        openStep(isBlocked ? invalidIndex : stepIndex + 1, isBlocked);
        // The first two steps scroll, so the invalid field can be out of view.
        if (isBlocked && step !== "budget") {
          showSnackbar(t("errors.validation_failed"), { isError: true });
        }
      },
    });
  }

  /** Submits the draft that the review shows. */
  function submitAd(): void {
    creation.mutate(
      { body: { ...(check.variables ?? draft), id: adId, mediaId: post ? undefined : media?.id } },
      {
        onSuccess: (ad) => {
          void notificationAsync(NotificationFeedbackType.Success);
          showSnackbar(t(ad.state === "pending" ? "ads.done.sentForApproval" : "ads.done.started"));
          allowLeaving();
          navigation.replace("AdDetail", { adId: ad.id });
        },
        onError: (error) => {
          const invalidIndex = findInvalidStep(parseApiError(error).fieldErrors);
          if (invalidIndex >= 0) {
            openStep(invalidIndex, true);
          }
        },
      },
    );
  }

  const submitLabel = t(
    check.data?.requiresApproval ? "ads.quickAd.sendForApproval" : "ads.quickAd.start",
  );
  return (
    <Screen
      header={
        <>
          <StackHeader isModal title={t("ads.quickAd.title")} />
          <StepIndicator
            steps={STEPS.map(({ name }) => t(`ads.quickAd.steps.${name}`))}
            currentIndex={stepIndex}
            disabled={isPending}
            onSelect={openStep}
          />
        </>
      }
      footer={
        <>
          {creation.error && <Notice message={describeError(creation.error)} />}
          <OfflineHint />
          <Row align="stretch">
            {stepIndex > 0 && (
              <Button
                fill={step !== "review"}
                variant="secondary"
                label={t("common.back")}
                disabled={isPending}
                onPress={() => openStep(stepIndex - 1)}
                style={styles.backButton}
              />
            )}
            <Button
              fill
              label={step === "review" ? submitLabel : t("common.next")}
              disabled={!isOnline || !media || (step === "review" && !isStepSettled)}
              isLoading={isPending}
              onPress={step === "review" ? submitAd : openNextStep}
            />
          </Row>
        </>
      }
    >
      {step === "post" && <PostStep {...stepProps} importProps={importProps} />}
      {step === "audience" && <AudienceStep {...stepProps} />}
      {step === "budget" && <BudgetStep {...stepProps} />}
      {step === "review" && check.data && check.variables && media && (
        <ReviewStep
          draft={check.variables}
          quote={check.data}
          media={media}
          text={(post ?? values).text}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ backButton: { minWidth: 96 } });
