import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

export const usePasskeyOfferStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

/** Opens the offer at a user's first email sign-in on this phone. */
export async function offerPasskeyOnce(userId: string): Promise<void> {
  const key = `vitrin.passkeyOffered.${userId}`;
  const isOpen = (await AsyncStorage.getItem(key)) === null;
  await AsyncStorage.setItem(key, "true");
  usePasskeyOfferStore.setState({ isOpen });
}

export function closePasskeyOffer(): void {
  usePasskeyOfferStore.setState({ isOpen: false });
}
