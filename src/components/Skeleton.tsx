import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View, type DimensionValue } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { Card } from "./Card";
import { Column, Row } from "./Layout";

const PULSE_DURATION_MS = 700;

/** Pulses the blocks inside it and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={{ opacity, gap: spacing.md }}
    >
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = "100%", height = 14 }: BlockProps): ReactElement {
  return (
    <View style={{ width, height, borderRadius: radii.control, backgroundColor: colors.fill }} />
  );
}

export function RowSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={56} height={56} />
            <Column fill gap="sm">
              <SkeletonBlock width="80%" />
              <SkeletonBlock width="45%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
