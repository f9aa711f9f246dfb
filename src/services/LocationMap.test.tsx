import { render, screen } from "@testing-library/react-native";
import MapView, { Circle } from "react-native-maps";
import { NativeLocationMap } from "./LocationMap";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Circle: "Circle",
  Marker: "Marker",
}));

const center = { latitude: 40.99, longitude: 29.03 };

test("the circle surrounds the location with its radius in meters", () => {
  render(<NativeLocationMap {...center} radiusKm={15} height={150} />);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center, radius: 15000 });
});

test("the region contains the largest circle", () => {
  render(<NativeLocationMap {...center} radiusKm={80} height={150} />);

  expect(screen.UNSAFE_getByType(MapView).props.region.latitudeDelta * 111).toBeGreaterThan(160);
});

test("the map is view only", () => {
  render(<NativeLocationMap {...center} height={150} />);

  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    moveOnMarkerPress: false,
  });
});

test("a location without a radius has no circle", () => {
  render(<NativeLocationMap {...center} height={150} />);

  expect(screen.UNSAFE_queryByType(Circle)).toBeNull();
});
