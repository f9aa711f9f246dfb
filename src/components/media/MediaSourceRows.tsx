import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MediaKind } from "../../api/generated";
import type { MediaSource } from "../../services/mediaPicker";
import { Column, Divider } from "../Layout";
import { MenuRow } from "../Menu";

interface Props {
  kinds: MediaKind[];
  disabled: boolean;
  onSelect(source: MediaSource, kinds: MediaKind[]): void;
}

export function MediaSourceRows({ kinds, disabled, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <MenuRow
        icon="images-outline"
        label={t("composer.media.gallery")}
        disabled={disabled}
        onPress={() => onSelect("gallery", kinds)}
      />
      {kinds.map((kind) => (
        <Column key={kind}>
          <Divider />
          <MenuRow
            icon={kind === "image" ? "camera-outline" : "videocam-outline"}
            label={
              kind === "image" ? t("composer.media.takePhoto") : t("composer.media.recordVideo")
            }
            disabled={disabled}
            onPress={() => onSelect("camera", [kind])}
          />
        </Column>
      ))}
    </Column>
  );
}
