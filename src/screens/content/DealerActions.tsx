import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContentDetail } from "../../api/generated";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Layout";
import { MenuRow } from "../../components/Menu";
import { OfflineHint } from "../../components/OfflineHint";
import { RescheduleSheet } from "../../components/RescheduleSheet";
import { useIsOnline } from "../../stores/connection";
import { useContentCommands, type CommandName } from "./useContentCommands";

// In order of priority. The first one that the item allows becomes the button.
const PRIMARY_COMMANDS: CommandName[] = ["retry", "publish_now", "promote", "edit", "duplicate"];
const SECONDARY_COMMANDS: CommandName[] = ["reschedule", "edit"];

interface Props {
  item: ContentDetail;
  isMenuOpen: boolean;
  onCloseMenu(): void;
}

export function DealerActions({ item, isMenuOpen, onCloseMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const { commands, pendingCommand } = useContentCommands(item, () => setIsRescheduling(true));
  const names = item.actions.filter((action) => action !== "submit");
  const primary = PRIMARY_COMMANDS.find((name) => names.includes(name));
  const secondary = SECONDARY_COMMANDS.find((name) => names.includes(name) && name !== primary);
  const isDisabled = (name: CommandName) =>
    !isOnline && !(name === "edit" && item.state === "draft");

  return (
    <>
      <OfflineHint />
      {pendingCommand ? (
        <Button {...pendingCommand} isLoading />
      ) : (
        <Row align="stretch">
          {secondary && (
            <Button
              fill
              variant="secondary"
              {...commands[secondary]}
              icon={undefined}
              disabled={isDisabled(secondary)}
            />
          )}
          {primary && (
            <Button
              fill
              {...commands[primary]}
              icon={secondary ? undefined : commands[primary].icon}
              disabled={isDisabled(primary)}
            />
          )}
        </Row>
      )}
      <BottomSheet isOpen={isMenuOpen} title={t("common.moreActions")} onClose={onCloseMenu}>
        <Column>
          {names.map((name) => (
            <MenuRow
              key={name}
              {...commands[name]}
              kind={name === "delete" ? "destructive" : "action"}
              description={
                name === "duplicate" && item.state === "failed"
                  ? t("content.actions.duplicateFailed")
                  : undefined
              }
              disabled={isDisabled(name) || !!pendingCommand}
              onPress={() => {
                onCloseMenu();
                commands[name].onPress();
              }}
            />
          ))}
        </Column>
        <OfflineHint />
      </BottomSheet>
      <RescheduleSheet
        item={isRescheduling ? item : null}
        onClose={() => setIsRescheduling(false)}
      />
    </>
  );
}
