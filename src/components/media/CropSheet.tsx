import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { colors, radii, spacing } from "../../constants/theme";
import {
  calculateImageLayout,
  limitSize,
  MAX_ZOOM,
  OUTPUT_SIZES,
  panCrop,
  zoomCrop,
  type Crop,
  type Size,
} from "../../utils/crop";
import { AppText } from "../AppText";
import { BottomSheet } from "../BottomSheet";
import { Button, IconButton } from "../Button";
import { Chip } from "../Chip";
import { Column, Row } from "../Layout";
import { MediaImage, type DisplayMedia } from "./MediaImage";

const STAGE_MARGIN = spacing.xl;
const ZOOM_STEP = 1.25;
const PAN_BUTTONS = [
  { name: "left", icon: "arrow-back", deltaX: -0.1, deltaY: 0 },
  { name: "up", icon: "arrow-up", deltaX: 0, deltaY: -0.1 },
  { name: "down", icon: "arrow-down", deltaX: 0, deltaY: 0.1 },
  { name: "right", icon: "arrow-forward", deltaX: 0.1, deltaY: 0 },
] as const;

interface EditorProps {
  media: DisplayMedia;
  /** The size of the uncropped image. */
  source: Size;
  initialCrop: Crop;
  onApply(crop: Crop): void;
}

export function CropSheet({
  isOpen,
  onClose,
  ...editor
}: EditorProps & { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={t("composer.media.crop")} onClose={onClose} hasList>
      <CropEditor key={editor.media.id} {...editor} />
    </BottomSheet>
  );
}

function CropEditor({ media, source, initialCrop, onApply }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const [crop, setCrop] = useState(initialCrop);
  const [stageSize, setStageSize] = useState<Size>({ width: 1, height: 1 });
  const frame = limitSize(OUTPUT_SIZES[crop.ratio], {
    width: stageSize.width - STAGE_MARGIN,
    height: stageSize.height - STAGE_MARGIN,
  });
  const isFill = crop.mode === "fill";

  const pan = (deltaX: number, deltaY: number) =>
    setCrop((current) => panCrop(source, current, deltaX, deltaY));
  const zoom = (factor: number) => setCrop((current) => zoomCrop(source, current, factor));
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .enabled(isFill)
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => pan(-changeX / frame.width, -changeY / frame.height)),
    Gesture.Pinch()
      .enabled(isFill)
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoom(scaleChange)),
  );

  return (
    <Column fill gap="xs" style={styles.editor}>
      <GestureDetector gesture={gesture}>
        <View
          testID="crop-stage"
          onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
          style={styles.stage}
        >
          <View style={[styles.frame, frame]}>
            <MediaImage media={{ ...media, layout: calculateImageLayout(source, crop) }} />
            {isFill && <View style={[styles.grid, styles.columns]} />}
            {isFill && <View style={[styles.grid, styles.rows]} />}
          </View>
        </View>
      </GestureDetector>
      <Row style={styles.centered}>
        {(["fill", "fit"] as const).map((mode) => (
          <Chip
            key={mode}
            icon={mode === "fill" ? "expand-outline" : "contract-outline"}
            label={t(`composer.crop.${mode}`)}
            isSelected={crop.mode === mode}
            onPress={() => setCrop({ ...crop, mode })}
          />
        ))}
      </Row>
      <AppText variant="caption" isSecondary isCentered>
        {t(`composer.crop.${crop.mode}Hint`)}
      </AppText>
      <Row style={styles.centered}>
        <IconButton
          icon="remove-circle-outline"
          label={t("composer.crop.zoomOut")}
          disabled={!isFill || crop.zoom <= 1}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
        {PAN_BUTTONS.map(({ name, icon, deltaX, deltaY }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`composer.crop.${name}`)}
            disabled={!isFill}
            onPress={() => pan(deltaX, deltaY)}
          />
        ))}
        <IconButton
          icon="add-circle-outline"
          label={t("composer.crop.zoomIn")}
          disabled={!isFill || crop.zoom >= MAX_ZOOM}
          onPress={() => zoom(ZOOM_STEP)}
        />
      </Row>
      <Button label={t("common.apply")} onPress={() => onApply(crop)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  frame: { position: "absolute" },
  grid: { position: "absolute", opacity: 0.5, borderColor: colors.onPrimary },
  columns: {
    top: 0,
    bottom: 0,
    left: "33.3%",
    right: "33.3%",
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rows: {
    left: 0,
    right: 0,
    top: "33.3%",
    bottom: "33.3%",
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  centered: { justifyContent: "center" },
});
