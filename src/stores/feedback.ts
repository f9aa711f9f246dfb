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
  snackbar: (SnackbarMessage & { id: number }) | null;
  confirmation: (ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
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

/** Opens a dialog and resolves with the user's answer. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useFeedbackStore.setState({ confirmation: { ...request, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}
