/** The signed-in user's local drafts. Every change is written to the phone's storage at once. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { useServices } from "../services/AppServices";
import type { DraftFileStore } from "../services/draftFileStore";
import type { Attachment } from "../utils/attachments";
import {
  draftSchema,
  getDraftStatus,
  isUnsynced,
  type Draft,
  type DraftValues,
} from "../utils/drafts";
import { useProfile } from "./session";
import { resetUploads } from "./uploads";

const KEY_PREFIX = "vitrin.draft";
const SCHEMA_VERSION = "v1";
const SYNCED_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

interface DraftState {
  /** Null until the user's drafts have loaded. */
  userId: string | null;
  drafts: Record<string, Draft>;
  openDraftIds: string[];
  /** Counts the user's edits, which start a sync. */
  editCount: number;
  hasStorageError: boolean;
  /** Why the server refused a draft, by draft id. */
  syncErrors: Record<string, unknown>;
}

export const useDraftStore = create<DraftState>(() => ({
  userId: null,
  drafts: {},
  openDraftIds: [],
  editCount: 0,
  hasStorageError: false,
  syncErrors: {},
}));

const buildKey = (userId: string, draftId: string) =>
  `${KEY_PREFIX}.${userId}.${SCHEMA_VERSION}.${draftId}`;
const listSourcePaths = (attachments: Attachment[]) =>
  attachments.flatMap(({ source }) => source?.path ?? []);

export async function deleteSourceFiles(
  attachments: Attachment[],
  fileStore: DraftFileStore,
): Promise<void> {
  await Promise.all(listSourcePaths(attachments).map(fileStore.deleteFile));
}

async function listKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(`${KEY_PREFIX}.${userId}.`),
  );
}

function parseDraft(json: string | null): Draft | null {
  try {
    return draftSchema.parse(JSON.parse(json ?? ""));
  } catch {
    return null;
  }
}

/** A draft that holds nothing, or nothing that the server lacks and the user is working on. */
export function isDisposable(draft: Draft): boolean {
  const status = getDraftStatus(draft);
  const isCurrent =
    draft.remote?.state === "draft" && Date.now() - draft.updatedAt < SYNCED_RETENTION_MS;
  return !draft.isImporting && (status === "empty" || (status === "synced" && !isCurrent));
}

/** Reads the drafts of `userId`, and deletes the files that none of them uses. */
export async function loadDrafts(
  userId: string,
  fileStore: DraftFileStore,
  signal: AbortSignal,
): Promise<void> {
  const drafts: Draft[] = [];
  let hasStorageError = false;
  try {
    const entries = await AsyncStorage.multiGet(await listKeys(userId));
    const storedDrafts = entries.flatMap(([, json]) => parseDraft(json) ?? []);
    drafts.push(...storedDrafts.filter((draft) => !isDisposable(draft)));
    await AsyncStorage.multiRemove(
      storedDrafts.filter(isDisposable).map(({ id }) => buildKey(userId, id)),
    );
    // An unreadable record, such as one of a newer release, keeps its files.
    const usedPaths = new Set(drafts.flatMap(({ values }) => listSourcePaths(values.attachments)));
    const unusedPaths = (await fileStore.listPaths(userId)).filter((path) => !usedPaths.has(path));
    if (storedDrafts.length === entries.length) {
      await Promise.all(unusedPaths.map(fileStore.deleteFile));
    }
  } catch {
    hasStorageError = true;
  }
  if (!signal.aborted) {
    useDraftStore.setState({
      userId,
      hasStorageError,
      drafts: Object.fromEntries(drafts.map((draft) => [draft.id, draft])),
    });
  }
}

/** Ends the session's work on drafts, and leaves them in storage. */
export function unloadDrafts(): void {
  resetUploads();
  useDraftStore.setState(useDraftStore.getInitialState(), true);
}

export function listDrafts(): Draft[] {
  return Object.values(useDraftStore.getState().drafts);
}

export function findDraft(draftId: string): Draft | undefined {
  return useDraftStore.getState().drafts[draftId];
}

export async function saveDraft(draft: Draft): Promise<void> {
  const { userId, drafts } = useDraftStore.getState();
  if (userId === null) {
    return;
  }
  useDraftStore.setState({ drafts: { ...drafts, [draft.id]: draft } });
  try {
    await AsyncStorage.setItem(buildKey(userId, draft.id), JSON.stringify(draft));
    useDraftStore.setState({ hasStorageError: false });
  } catch {
    useDraftStore.setState({ hasStorageError: true });
  }
}

/** Does nothing if the draft was removed in the meantime. */
export async function patchDraft(draftId: string, changes: Partial<Draft>): Promise<void> {
  const draft = findDraft(draftId);
  if (draft) {
    await saveDraft({ ...draft, ...changes });
  }
}

export function editDraft(draftId: string, changes: Partial<DraftValues>): void {
  const draft = findDraft(draftId);
  if (draft) {
    void saveDraft({ ...draft, values: { ...draft.values, ...changes }, updatedAt: Date.now() });
    useDraftStore.setState(({ editCount }) => ({ editCount: editCount + 1 }));
  }
}

export async function removeDraft(draftId: string, fileStore: DraftFileStore): Promise<void> {
  const { userId, drafts } = useDraftStore.getState();
  const { [draftId]: draft, ...remainingDrafts } = drafts;
  if (userId !== null && draft) {
    useDraftStore.setState({ drafts: remainingDrafts });
    await AsyncStorage.removeItem(buildKey(userId, draftId));
    await deleteSourceFiles(draft.values.attachments, fileStore);
  }
}

export function setDraftOpen(draftId: string, isOpen: boolean): void {
  useDraftStore.setState(({ openDraftIds }) => ({
    openDraftIds: isOpen ? [...openDraftIds, draftId] : openDraftIds.filter((id) => id !== draftId),
  }));
}

/** The number of drafts that signing out would lose. */
export function useUnsyncedDraftCount(): number {
  return useDraftStore(({ drafts }) => Object.values(drafts).filter(isUnsynced).length);
}

/** Returns a function that deletes the user's drafts and their files from the phone. */
export function useClearLocalDrafts(): () => Promise<void> {
  const { draftFileStore } = useServices();
  const userId = useProfile().id;
  return async () => {
    resetUploads();
    useDraftStore.setState({ drafts: {} });
    await AsyncStorage.multiRemove(await listKeys(userId));
    await Promise.all((await draftFileStore.listPaths(userId)).map(draftFileStore.deleteFile));
  };
}
