import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { setFormErrors } from "../../api/errors";
import type { ApprovalSubjectType } from "../../api/generated";
import { useIsOnline } from "../../stores/connection";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { Chip, ChipGroup } from "../Chip";
import { Notice } from "../Notice";
import { OfflineHint } from "../OfflineHint";
import { FormTextField } from "../TextField";
import type { Review } from "./useReview";

const REASONS = {
  content: ["logo", "price", "quality", "wording", "timing"],
  ad: ["logo", "price", "wording", "budget", "audience"],
} as const;

export function RejectSheet({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const [firstTarget] = review.rejectionTargets;
  const count = review.rejectionTargets.length;
  return (
    <BottomSheet
      isOpen={count > 0}
      title={t("approvals.rejection.title", { count: Math.max(count, 1) })}
      onClose={review.cancelRejection}
    >
      {firstTarget && <RejectForm review={review} subjectType={firstTarget.subjectType} />}
    </BottomSheet>
  );
}

function RejectForm({
  review,
  subjectType,
}: {
  review: Review;
  subjectType: ApprovalSubjectType;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const schema = z.object({
    comment: z.string().trim().min(1, t("approvals.errors.comment_required")),
  });
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { comment: "" },
  });
  const comment = useWatch({ control, name: "comment" });

  function toggleSentence(sentence: string): void {
    const text = comment.includes(sentence)
      ? comment.replace(sentence, "")
      : `${comment} ${sentence}`;
    setValue("comment", text.replace(/ +/g, " ").trim(), { shouldValidate: formState.isSubmitted });
  }

  const submitForm = handleSubmit((values) =>
    review
      .confirmRejection(values.comment)
      .catch((error) => setFormErrors(error, setError, ["comment"])),
  );

  return (
    <>
      <ChipGroup>
        {REASONS[subjectType].map((reason) => {
          const sentence = t(`approvals.reasons.${reason}.sentence`);
          return (
            <Chip
              key={reason}
              label={t(`approvals.reasons.${reason}.label`)}
              isSelected={comment.includes(sentence)}
              onPress={() => toggleSentence(sentence)}
            />
          );
        })}
      </ChipGroup>
      <FormTextField
        control={control}
        name="comment"
        multiline
        label={t("approvals.rejection.comment")}
        hint={t("approvals.rejection.hint")}
      />
      {formState.errors.root?.message !== undefined && (
        <Notice message={formState.errors.root.message} />
      )}
      <OfflineHint />
      <Button
        label={t("approvals.rejection.confirm")}
        disabled={!isOnline}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
