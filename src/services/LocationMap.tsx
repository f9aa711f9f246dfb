import type { ReactElement } from "react";
import MapView, { Circle, Marker } from "react-native-maps";
import { colors } from "../constants/theme";

export interface LocationMapProps {
  latitude: number;
  longitude: number;
  radiusKm?: number;
  height: number;
}

const KILOMETERS_PER_DEGREE = 111;
// The visible span is this many radii, which leaves a margin around the circle.
const SPAN_IN_RADII = 2.5;

export function NativeLocationMap(props: LocationMapProps): ReactElement {
  const { latitude, longitude, radiusKm, height } = props;
  const center = { latitude, longitude };
  const delta = ((radiusKm ?? 1) * SPAN_IN_RADII) / KILOMETERS_PER_DEGREE;
  return (
    <MapView
      style={{ height }}
      region={{ ...center, latitudeDelta: delta, longitudeDelta: delta }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      <Marker coordinate={center} pinColor={colors.primary} />
      {radiusKm !== undefined && (
        <Circle
          center={center}
          radius={radiusKm * 1000}
          strokeColor={colors.primary}
          fillColor={colors.mapRadius}
        />
      )}
    </MapView>
  );
}
