import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockBackButton(): () => void {
  type Listener = Parameters<typeof BackHandler.addEventListener>[1];
  let listeners: Listener[] = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((entry) => entry !== listener)) };
  });
  return () => act(() => void listeners.some((listener) => (listener as () => boolean)()));
}
