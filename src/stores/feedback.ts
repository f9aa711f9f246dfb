import type Ionicons from "@expo/vector-icons/Ionicons";
import { create } from "zustand";

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  icon?: keyof typeof Ionicons.glyphMap;
  action?: { label: string; onPress(): void };
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface FeedbackState {
  openSheetCount: number;
  snackbar: (SnackbarMessage & { id: number }) | null;
  confirmation: (ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  openSheetCount: 0,
  snackbar: null,
  confirmation: null,
}));

export function showSnackbar(text: string, options?: Omit<SnackbarMessage, "text">): void {
  useFeedbackStore.setState(({ snackbar }) => ({
    snackbar: { text, ...options, id: (snackbar?.id ?? 0) + 1 },
  }));
}

export function hideSnackbar(): void {
  useFeedbackStore.setState({ snackbar: null });
}

/** Opens a dialog and resolves with the user's answer. A snackbar would cover it, so it closes. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useFeedbackStore.setState({ snackbar: null, confirmation: { ...request, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (difference: number) =>
    useFeedbackStore.setState(({ openSheetCount }) => ({
      openSheetCount: openSheetCount + difference,
    }));
  addToCount(1);
  return () => addToCount(-1);
}

export function useIsScreenCovered(): boolean {
  return useFeedbackStore((state) => state.openSheetCount > 0 || state.confirmation !== null);
}
