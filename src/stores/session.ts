import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext } from "react";
import { create } from "zustand";
import type { Profile } from "../api/generated";
import type { TokenStorage } from "../services/tokenStorage";

export interface Session {
  token: string;
  profile: Profile;
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

const PROFILE_KEY = "vitrin.profile.v1";

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  try {
    const token = await tokenStorage.readToken();
    const storedProfile = await AsyncStorage.getItem(PROFILE_KEY);
    // The iOS keychain outlives an uninstall, so a token without a profile is not a session.
    const session = token && storedProfile ? { token, profile: JSON.parse(storedProfile) } : null;
    useSessionStore.setState({ session });
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
}

export async function startSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.writeToken(session.token);
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(session.profile));
  useSessionStore.setState({ session });
}

export async function storeProfile(profile: Profile): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.profile.id === profile.id) {
    useSessionStore.setState({ session: { ...session, profile } });
    await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
  }
}

export async function clearSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ session: null });
  await Promise.all([tokenStorage.deleteToken(), AsyncStorage.removeItem(PROFILE_KEY)]);
}

// Signed-in screens read a context, which stays set until they have unmounted.
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error("useSession requires a signed-in SessionContext provider.");
  }
  return session;
}

export function useProfile(): Profile {
  return useSession().profile;
}
