import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { nativeLocationProvider } from "./locationProvider";

jest.mock("expo-location", () => ({
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const requestPermission = requestForegroundPermissionsAsync as jest.Mock;
const getPosition = getCurrentPositionAsync as jest.Mock;

beforeEach(() => getPosition.mockReset());

test("a granted permission returns the coordinates", async () => {
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockResolvedValue({ coords: { latitude: 40.99, longitude: 29.03, altitude: 12 } });

  expect(await nativeLocationProvider.getCurrentLocation()).toEqual({
    status: "found",
    latitude: 40.99,
    longitude: 29.03,
  });
});

test("a denied permission does not read the position", async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await nativeLocationProvider.getCurrentLocation()).toEqual({ status: "denied" });
  expect(getPosition).not.toHaveBeenCalled();
});

test("disabled location services reject", async () => {
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockRejectedValue(new Error("Location services are disabled"));

  await expect(nativeLocationProvider.getCurrentLocation()).rejects.toThrow("disabled");
});
