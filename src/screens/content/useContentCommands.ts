import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useDeleteContent,
  useDuplicateContent,
  usePublishContentNow,
  useRetryContent,
  useWithdrawContent,
} from "../../api/content";
import type { ContentAction, ContentDetail } from "../../api/generated";
import type { IconName } from "../../components/Icon";
import { useAppNavigation } from "../../navigation/routes";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";

/** A draft is submitted from the composer, which may hold edits that are not synced yet. */
export type CommandName = Exclude<ContentAction, "submit">;

export interface Command {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function useContentCommands(
  item: ContentDetail,
  onReschedule: () => void,
): { commands: Record<CommandName, Command>; pendingCommand: Command | undefined } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [duplicateId, setDuplicateId] = useState(randomUUID);
  const withdrawal = useWithdrawContent();
  const publishing = usePublishContentNow();
  const retry = useRetryContent();
  const duplication = useDuplicateContent();
  const deletion = useDeleteContent();
  const path = { content_id: item.id };
  const request = { path, body: { version: item.version } };
  const showPublishingMessage = () => showSnackbar(t("content.done.publishing"));

  const requireConfirmation =
    (name: "withdraw" | "publish_now" | "delete", action: () => void) => async () => {
      const isConfirmed = await requestConfirmation({
        title: t(`content.confirmations.${name}.title`),
        message: t(`content.confirmations.${name}.message`),
        confirmLabel: t(`content.actions.${name}`),
      });
      if (isConfirmed) {
        action();
      }
    };

  function getRetryLabel(): string {
    const failures = item.publications.filter(({ state }) => state === "failed");
    if (
      failures.length > 0 &&
      failures.every(({ failureCode }) => failureCode === "could_not_confirm")
    ) {
      return t("content.actions.checkAgain");
    }
    const onlyFailure = failures.length === 1 ? failures[0] : undefined;
    return onlyFailure && !item.actions.includes("edit")
      ? t("content.actions.retryOn", { platform: t(`common.platforms.${onlyFailure.platform}`) })
      : t("common.retry");
  }

  function openDuplicate({ id }: ContentDetail): void {
    setDuplicateId(randomUUID());
    navigation.navigate("Composer", { contentId: id });
  }

  function handleDeleted(): void {
    showSnackbar(t("content.done.deleted"));
    navigation.goBack();
  }

  const commands: Record<CommandName, Command> = {
    edit: {
      label: t("common.edit"),
      icon: "create-outline",
      onPress: () => navigation.navigate("Composer", { contentId: item.id }),
    },
    reschedule: {
      label: t("content.actions.reschedule"),
      icon: "calendar-outline",
      onPress: onReschedule,
    },
    promote: {
      label: t("content.actions.promote"),
      icon: "megaphone-outline",
      onPress: () => navigation.navigate("QuickAd", { contentId: item.id }),
    },
    retry: {
      label: getRetryLabel(),
      icon: "refresh",
      onPress: () =>
        retry.mutate(request, { onSuccess: () => showSnackbar(t("content.done.retrying")) }),
    },
    publish_now: {
      label: t("content.actions.publish_now"),
      icon: "flash-outline",
      onPress: requireConfirmation("publish_now", () =>
        publishing.mutate(request, { onSuccess: showPublishingMessage }),
      ),
    },
    withdraw: {
      label: t("content.actions.withdraw"),
      icon: "arrow-undo-outline",
      onPress: requireConfirmation("withdraw", () =>
        withdrawal.mutate(request, { onSuccess: () => showSnackbar(t("content.done.withdrawn")) }),
      ),
    },
    duplicate: {
      label: t("content.actions.duplicate"),
      icon: "copy-outline",
      onPress: () =>
        duplication.mutate({ path, body: { id: duplicateId } }, { onSuccess: openDuplicate }),
    },
    delete: {
      label: t("content.actions.delete"),
      icon: "trash-outline",
      onPress: requireConfirmation("delete", () =>
        deletion.mutate({ path }, { onSuccess: handleDeleted }),
      ),
    },
  };
  const pendingCommand = [
    { command: commands.withdraw, mutation: withdrawal },
    { command: commands.publish_now, mutation: publishing },
    { command: commands.retry, mutation: retry },
    { command: commands.duplicate, mutation: duplication },
    { command: commands.delete, mutation: deletion },
  ].find(({ mutation }) => mutation.isPending)?.command;
  return { commands, pendingCommand };
}
