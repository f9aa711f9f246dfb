import { useIsMutating, useMutation } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { contentMutationMeta } from "../../api/content";
import { describeError } from "../../api/errors";
import type { ContentDetail } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { submitDraft } from "../../stores/draftSync";
import { showSnackbar } from "../../stores/feedback";
import { extractTime } from "../../utils/dates";
import type { DraftForm } from "./useDraftForm";

interface Props {
  form: DraftForm;
  requiresApproval: boolean;
  /** The draft holds edits of a pending, approved or scheduled item. */
  wasSubmitted: boolean;
  disabled: boolean;
  backButton: ReactElement;
}

const buildMutationKey = (draftId: string) => ["submitDraft", draftId];

export function useIsSubmitting(draftId: string): boolean {
  return useIsMutating({ mutationKey: buildMutationKey(draftId) }) > 0;
}

export function SubmitFooter({
  form,
  requiresApproval,
  wasSubmitted,
  disabled,
  backButton,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const submission = useMutation({
    mutationKey: buildMutationKey(form.draftId),
    mutationFn: submitDraft,
    // Unlike a callback of `mutate`, this one also runs after the composer has closed.
    onSuccess: announceSubmission,
    meta: { ...contentMutationMeta, hasInlineError: true },
  });
  const { publishNow, scheduledLocalTime } = form.values;

  function announceSubmission(item: ContentDetail | null): void {
    if (item) {
      const scheduledOutcome = item.publishNow ? "publishing" : "scheduled";
      void notificationAsync(NotificationFeedbackType.Success);
      showSnackbar(t(`composer.submit.${item.state === "pending" ? "pending" : scheduledOutcome}`));
    }
  }

  function openItem(item: ContentDetail | null): void {
    if (item) {
      navigation.popTo("ContentDetail", { contentId: item.id });
    }
  }

  function getButtonLabel(): string {
    if (requiresApproval) {
      return t("composer.submit.review");
    }
    if (publishNow) {
      return t("common.publishNow");
    }
    return wasSubmitted ? t("composer.submit.update") : t("composer.submit.schedule");
  }

  function getExplanation(): string {
    if (!isOnline) {
      return t("common.offline.actionDisabled");
    }
    if (!form.isUploaded) {
      return t("composer.upload.unfinished");
    }
    if (form.errors.length > 0) {
      return t("composer.submit.blocked");
    }
    if (publishNow || !scheduledLocalTime) {
      return requiresApproval ? t("composer.submit.reviewNow") : t("composer.submit.now");
    }
    const time = `${formatDate(scheduledLocalTime, "full")}, ${extractTime(scheduledLocalTime)}`;
    return t(requiresApproval ? "composer.submit.reviewLater" : "composer.submit.later", { time });
  }

  return (
    <>
      {submission.isError ? (
        <Notice message={describeError(submission.error)} />
      ) : (
        <AppText variant="caption" isSecondary isCentered>
          {getExplanation()}
        </AppText>
      )}
      <Row gap="md">
        {backButton}
        <Button
          label={getButtonLabel()}
          disabled={disabled || !isOnline}
          isLoading={submission.isPending}
          onPress={() => submission.mutate(form.draftId, { onSuccess: openItem })}
          style={styles.submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ submit: { flex: 2.4 } });
