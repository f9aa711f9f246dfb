import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAdCommand, type AdCommand } from "../../api/ads";
import type { Ad, Role } from "../../api/generated";
import { Button, type ButtonProps } from "../../components/Button";
import type { IconName } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";

export type AdAction = AdCommand | "editBudget" | "reuse";

const ICONS: Record<AdAction, IconName> = {
  pause: "pause",
  resume: "play",
  retry: "refresh",
  end: "stop-circle-outline",
  withdraw: "arrow-undo-outline",
  editBudget: "wallet-outline",
  reuse: "copy-outline",
};

/** The actions that a row or footer offers. Ending a running ad is on the detail screen. */
export function listActions(ad: Ad, role: Role): AdAction[] {
  if (role !== "dealer") {
    if (ad.pauseReason === "headquarters") {
      return ["resume"];
    }
    return ad.state === "active" || ad.pauseReason === "suspension" ? ["pause"] : [];
  }
  if (ad.state === "active") {
    return ["pause", "editBudget"];
  }
  if (ad.state === "paused") {
    return ad.pauseReason === "dealer" ? ["resume", "editBudget"] : ["editBudget"];
  }
  if (ad.state === "pending" || ad.state === "submitting") {
    return ["withdraw"];
  }
  return ad.canRetry ? ["retry"] : ["reuse"];
}

interface CommandButtonProps extends Pick<ButtonProps, "variant" | "style"> {
  ad: Ad;
  command: AdCommand;
}

export function AdCommandButton({ ad, command, ...button }: CommandButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const mutation = useAdCommand(command, () => {
    void notificationAsync(NotificationFeedbackType.Success);
    showSnackbar(t(`ads.done.${command}`));
  });
  const label = t(`ads.actions.${command}`);

  async function runCommand(): Promise<void> {
    const isConfirmed =
      command === "pause" ||
      (await requestConfirmation({
        title: t(`ads.confirmations.${command}.title`),
        message: t(`ads.confirmations.${command}.message`, { total: formatMoney(ad.totalBudget) }),
        confirmLabel: label,
      }));
    if (isConfirmed) {
      mutation.mutate({ path: { ad_id: ad.id } });
    }
  }

  return (
    <Button
      {...button}
      label={label}
      icon={button.variant === "text" ? ICONS[command] : undefined}
      disabled={!useIsOnline()}
      isLoading={mutation.isPending}
      onPress={runCommand}
    />
  );
}

interface Props {
  ad: Ad;
  actions: AdAction[];
  variant: ButtonProps["variant"];
  onEditBudget(): void;
}

export function AdActions({ ad, actions, variant, onEditBudget }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const openCopy = () => navigation.navigate("QuickAd", { sourceAdId: ad.id });
  return (
    <Row align="stretch">
      {actions.map((action) =>
        action === "editBudget" || action === "reuse" ? (
          <Button
            key={action}
            style={styles.button}
            variant={variant}
            label={t(`ads.actions.${action}`)}
            icon={variant === "text" ? ICONS[action] : undefined}
            disabled={!isOnline}
            onPress={action === "reuse" ? openCopy : onEditBudget}
          />
        ) : (
          <AdCommandButton
            key={`${ad.id}-${action}`}
            style={styles.button}
            variant={variant}
            ad={ad}
            command={action}
          />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
