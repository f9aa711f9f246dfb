import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { useIsStepSettled } from "../../hooks/useIsStepSettled";
import { SubmitFooter, useIsSubmitting } from "./SubmitFooter";
import { STEPS, type DraftForm, type Step } from "./useDraftForm";

interface Props {
  form: DraftForm;
  step: Step;
  canContinue: boolean;
  requiresApproval: boolean;
  wasSubmitted: boolean;
  onOpenStep(index: number): void;
}

export function StepFooter({ step, canContinue, onOpenStep, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);
  const isSettled = useIsStepSettled(stepIndex);
  const isSubmitting = useIsSubmitting(props.form.draftId);
  const backButton = (
    <Button
      fill
      variant="secondary"
      label={t("common.back")}
      disabled={isSubmitting}
      onPress={() => onOpenStep(stepIndex - 1)}
    />
  );

  if (step === "preview") {
    return (
      <SubmitFooter {...props} disabled={!canContinue || !isSettled} backButton={backButton} />
    );
  }
  return (
    <>
      {/* The keyboard can cover the error itself. */}
      {step === "caption" && !canContinue && (
        <AppText variant="caption" isSecondary isCentered>
          {t("composer.submit.blocked")}
        </AppText>
      )}
      <Row gap="md">
        {stepIndex > 0 && backButton}
        <Button
          fill
          label={t("common.next")}
          disabled={!canContinue}
          onPress={() => onOpenStep(stepIndex + 1)}
        />
      </Row>
    </>
  );
}
