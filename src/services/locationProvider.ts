import * as Location from "expo-location";

export type LocationResult =
  { status: "found"; latitude: number; longitude: number } | { status: "denied" };

export interface LocationProvider {
  /** Rejects when location services are off or no position is available. */
  getCurrentLocation(): Promise<LocationResult>;
}

export const nativeLocationProvider: LocationProvider = {
  async getCurrentLocation() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return { status: "denied" };
    }
    const { coords } = await Location.getCurrentPositionAsync();
    return { status: "found", latitude: coords.latitude, longitude: coords.longitude };
  },
};
