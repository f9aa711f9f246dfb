import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  // The newest listener runs first, so subscribing again on a render would outrank an open sheet.
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    const subscription = isActive
      ? BackHandler.addEventListener("hardwareBackPress", () => handlePress())
      : undefined;
    return () => subscription?.remove();
  }, [isActive]);
}
