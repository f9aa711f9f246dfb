import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../constants/theme";
import { useDisplayMedia } from "../../hooks/useUploadedMedia";
import { renewAttachment, type Attachment } from "../../utils/attachments";
import type { Crop } from "../../utils/crop";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon, type IconName } from "../Icon";
import { Row } from "../Layout";
import { MediaCarousel } from "../MediaCarousel";
import { Touchable } from "../Touchable";
import { CropSheet } from "./CropSheet";

const STAGE_HEIGHT = 232;

interface Props {
  attachment: Attachment;
  index: number;
  attachmentCount: number;
  onReplace(attachment: Attachment): void;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

/** The selected file, with the actions on it. */
export function AttachmentEditor(props: Props): ReactElement {
  const { attachment, index, attachmentCount, onReplace, onMove, onRemove } = props;
  const { t } = useTranslation();
  const [isCropping, setIsCropping] = useState(false);
  const media = useDisplayMedia([attachment])[0]!;
  const { source, crop } = attachment;

  function applyCrop(newCrop: Crop): void {
    setIsCropping(false);
    if (newCrop !== crop) {
      onReplace(renewAttachment(attachment, newCrop));
    }
  }

  return (
    <Card isFlush>
      <View style={styles.stage}>
        <MediaCarousel
          media={[media]}
          style={{ maxWidth: (STAGE_HEIGHT * media.width) / media.height }}
        />
      </View>
      <Row gap="xs">
        {source && crop && (
          <>
            <Action
              icon="crop"
              label={t("composer.media.crop")}
              onPress={() => setIsCropping(true)}
            />
            <CropSheet
              isOpen={isCropping}
              media={media}
              source={source}
              initialCrop={crop}
              onApply={applyCrop}
              onClose={() => setIsCropping(false)}
            />
          </>
        )}
        {attachmentCount > 1 && (
          <>
            <Action
              icon="arrow-back"
              label={t("composer.media.moveEarlier")}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <Action
              icon="arrow-forward"
              label={t("composer.media.moveLater")}
              disabled={index === attachmentCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </>
        )}
        <Action icon="trash-outline" label={t("composer.media.remove")} onPress={onRemove} />
      </Row>
    </Card>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

function Action({ icon, label, disabled, onPress }: ActionProps): ReactElement {
  const color = disabled ? colors.disabledText : colors.text;
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.action}>
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: STAGE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inverseSurface,
  },
  action: {
    flex: 1,
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
