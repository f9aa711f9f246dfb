import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors } from "../../src/constants/theme";
import type { LocationMapProps } from "../../src/services/LocationMap";

/** A drawing in place of map tiles. */
export function BrowserLocationMap({ radiusKm, height }: LocationMapProps): ReactElement {
  return (
    <Svg width="100%" height={height} viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={160} fill="#ECEFE8" />
      <Path d="M0 105C60 85 90 125 150 135S230 150 250 160H0Z" fill="#BBDAF3" />
      <Path d="M252 0H332V48L262 44Z" fill="#D2E7C8" />
      <Path
        d="M0 45C120 25 220 80 360 62M85 0L185 160M245 0L212 160M0 85L360 120"
        stroke="#FFFFFF"
        strokeWidth={4}
        fill="none"
      />
      {radiusKm !== undefined && (
        <Circle
          cx={180}
          cy={80}
          r={62}
          fill={colors.mapRadius}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      )}
      <Circle cx={180} cy={80} r={7} fill={colors.primary} stroke="#FFFFFF" strokeWidth={3} />
    </Svg>
  );
}
