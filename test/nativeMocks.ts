/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories are hoisted above imports. */
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

// Nothing has a size without a layout engine, and FlashList renders no row into zero height.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

// expo-video extends a native class on import and supplies no mock.
jest.mock("expo-video", () => ({
  useVideoPlayer: () => ({ play: jest.fn() }),
  VideoView: require("react-native").View,
}));

// The mock that expo-crypto supplies returns undefined.
jest.mock("expo-crypto", () => ({ randomUUID: () => require("crypto").randomUUID() }));

// The Android picker looks up its native module on import.
jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));
