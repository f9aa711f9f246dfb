import * as Haptics from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { translateErrorCode } from "../../../api/errors";
import type { BrandPostDetail } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { StackHeader } from "../../../components/Header";
import { Row } from "../../../components/Layout";
import { UploadStatusList } from "../../../components/media/UploadStatusList";
import { Notice } from "../../../components/Notice";
import { OfflineHint } from "../../../components/OfflineHint";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { StepIndicator } from "../../../components/StepIndicator";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { useIsStepSettled } from "../../../hooks/useIsStepSettled";
import { useUploadedMedia } from "../../../hooks/useUploadedMedia";
import { useAppNavigation } from "../../../navigation/routes";
import { useIsOnline } from "../../../stores/connection";
import { showSnackbar } from "../../../stores/feedback";
import { SuspensionBanner } from "../../suspensions/SuspensionBanner";
import { AudienceStep } from "./AudienceStep";
import { CaptionStep, MediaStep } from "./ContentSteps";
import { getStepIndex, STEPS } from "./formValues";
import { ReviewStep } from "./ReviewStep";
import { useBrandPostForm } from "./useBrandPostForm";

const STEP_COMPONENTS = [MediaStep, CaptionStep, AudienceStep];
const LAST_STEP_INDEX = STEPS.length - 1;

export function BrandPostFormScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const form = useBrandPostForm();
  const { values, errors, stepIndex, importProps } = form;
  const isStepSettled = useIsStepSettled(stepIndex);
  const isMediaReady = useUploadedMedia(values.attachments) !== null && !importProps.isImporting;
  const markSaved = useDiscardConfirmation(
    values.title !== "" || values.caption !== "" || values.attachments.length > 0,
  );
  const Step = STEP_COMPONENTS[stepIndex] ?? ReviewStep;
  const isLastStep = stepIndex === LAST_STEP_INDEX;
  const formError = errors.find((error) => getStepIndex(error) === LAST_STEP_INDEX);

  function openResults(post: BrandPostDetail): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showSnackbar(t(`brandPosts.form.${post.distribution}.done`));
    markSaved();
    navigation.replace("BrandPostDetail", { brandPostId: post.id });
  }

  return (
    <Screen
      header={
        <>
          <StackHeader isModal title={t("brandPosts.create")} />
          <StepIndicator
            steps={STEPS.map((step) => t(`brandPosts.form.steps.${step}`))}
            currentIndex={stepIndex}
            disabled={form.isPending}
            onSelect={(index) => form.openStep(index)}
          />
        </>
      }
      footer={
        <>
          {formError && <Notice message={translateErrorCode(formError)} />}
          <OfflineHint />
          <Row gap="md" align="stretch">
            {stepIndex > 0 && (
              <Button
                fill
                variant="secondary"
                label={t("common.back")}
                disabled={form.isPending}
                onPress={() => form.openStep(stepIndex - 1)}
              />
            )}
            <Button
              fill
              label={
                isLastStep ? t(`brandPosts.form.${values.distribution}.confirm`) : t("common.next")
              }
              disabled={!isOnline || !isMediaReady || (isLastStep && !isStepSettled)}
              isLoading={form.isPending}
              onPress={isLastStep ? () => form.sendPost(openResults) : form.openNextStep}
            />
          </Row>
        </>
      }
    >
      {isLastStep && <SuspensionBanner />}
      <ScreenScrollView key={stepIndex}>
        <Step
          values={values}
          errors={errors}
          importProps={importProps}
          onChange={form.changeValues}
        />
        {stepIndex > 0 && <UploadStatusList attachments={values.attachments} />}
      </ScreenScrollView>
    </Screen>
  );
}
