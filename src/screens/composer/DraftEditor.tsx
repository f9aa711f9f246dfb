import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { translateErrorCode } from "../../api/errors";
import { StackHeader } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { ScheduleField } from "../../components/ScheduleField";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { StepIndicator } from "../../components/StepIndicator";
import { useDraftStore } from "../../stores/drafts";
import { useProfile } from "../../stores/session";
import { isSubmitted } from "../../utils/drafts";
import { SuspensionBanner } from "../suspensions/SuspensionBanner";
import { CaptionStep } from "./CaptionStep";
import { DraftStatusLabel } from "./DraftStatusLabel";
import { MediaStep } from "./MediaStep";
import { PreviewStep } from "./PreviewStep";
import { StepFooter } from "./StepFooter";
import { useIsSubmitting } from "./SubmitFooter";
import { getErrorStep, STEPS, useDraftForm, type Step } from "./useDraftForm";

export function DraftEditor({ draftId, isNew }: { draftId: string; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { dealer } = useProfile();
  const [step, setStep] = useState<Step>("media");
  const [isCaptionValid, setIsCaptionValid] = useState(true);
  // An edit during a submission would become a second draft of a post that is going out.
  const isSubmitting = useIsSubmitting(draftId);
  const form = useDraftForm(draftId, step);
  const hasStorageError = useDraftStore((state) => state.hasStorageError);
  const wasSubmitted = useDraftStore(({ drafts }) => isSubmitted(drafts[draftId]?.remote?.state));
  // An unchanged post from headquarters needs no review, which only the server can tell.
  const isExempt = useDraftStore(
    ({ drafts }) => drafts[draftId]?.remote?.requiresApproval === false,
  );
  const requiresApproval = !!dealer?.requiresApproval && (wasSubmitted || !isExempt);
  const { values } = form;
  const stepIndex = STEPS.indexOf(step);
  const scheduleError = form.errors.find((error) => getErrorStep(error) === "schedule");
  // Media errors do not block the first step, because a platform chosen later can resolve them.
  const canContinue = {
    media: !form.isImporting,
    caption: isCaptionValid && values.platforms.length > 0,
    schedule: !scheduleError,
    preview: form.isUploaded && form.errors.length === 0,
  };

  function openStep(index: number): void {
    Keyboard.dismiss();
    setStep(STEPS[index] ?? step);
  }

  const footer = (
    <StepFooter
      form={form}
      step={step}
      canContinue={canContinue[step]}
      requiresApproval={requiresApproval}
      wasSubmitted={wasSubmitted}
      onOpenStep={openStep}
    />
  );

  return (
    <Screen
      header={
        <>
          <StackHeader
            isModal
            title={t(`composer.${isNew ? "newTitle" : "editTitle"}.${values.format}`)}
          >
            <DraftStatusLabel draftId={draftId} />
          </StackHeader>
          <StepIndicator
            steps={STEPS.map((name) => t(`composer.steps.${name}`))}
            currentIndex={stepIndex}
            onSelect={openStep}
            disabled={isSubmitting}
          />
        </>
      }
      footer={footer}
    >
      {(step === "media" || step === "preview") && <SuspensionBanner />}
      <ScreenScrollView key={step}>
        {hasStorageError && <Notice message={t("composer.storageFailed")} />}
        {step === "media" && wasSubmitted && (
          <Notice tone="info" message={t("composer.editingSubmitted")} />
        )}
        {step === "media" && <MediaStep form={form} isNew={isNew} />}
        {step === "caption" && (
          <CaptionStep
            form={form}
            onValidityChange={setIsCaptionValid}
            onEditMedia={() => setStep("media")}
          />
        )}
        {step === "schedule" && (
          <ScheduleField
            value={values}
            onChange={form.edit}
            timezone={dealer?.timezone}
            requiresApproval={requiresApproval}
            error={scheduleError && translateErrorCode(scheduleError)}
          />
        )}
        {step === "preview" && <PreviewStep form={form} onOpenStep={setStep} />}
      </ScreenScrollView>
    </Screen>
  );
}
