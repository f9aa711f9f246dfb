import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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

  return step === "preview" ? (
    <SubmitFooter {...props} disabled={!canContinue || !isSettled} backButton={backButton} />
  ) : (
    <Row gap="md">
      {stepIndex > 0 && backButton}
      <Button
        fill
        label={t("common.next")}
        disabled={!canContinue}
        onPress={() => onOpenStep(stepIndex + 1)}
      />
    </Row>
  );
}
