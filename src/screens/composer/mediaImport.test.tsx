import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { serveDraftRoutes } from "../../../test/draftServer";
import { buildDraft } from "../../../test/factories/drafts";
import { buildPickedMedia, createMediaServices, deferPick } from "../../../test/mediaServices";
import { renderScreen } from "../../../test/render";
import { Button } from "../../components/Button";
import type { PickResult } from "../../services/mediaPicker";
import { findDraft, listDrafts, loadDrafts, saveDraft, unloadDrafts } from "../../stores/drafts";
import { ComposerScreen } from "./ComposerScreen";
import { DraftSync } from "./DraftSync";

let services: ReturnType<typeof createMediaServices>;

beforeEach(() => {
  serveDraftRoutes();
  services = createMediaServices();
});

function ClosableComposer() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <DraftSync />
      <Button label="Leave" onPress={() => setIsOpen(false)} />
      {isOpen && <ComposerScreen route={{ params: undefined }} />}
    </>
  );
}

/** Returns a function that ends the pick. */
async function closeComposerDuringPick(): Promise<(result: PickResult) => Promise<void>> {
  const endPick = deferPick(services);
  renderScreen(<ClosableComposer />, { services });
  fireEvent.press(await screen.findByRole("button", { name: /Choose from gallery/ }));
  fireEvent.press(screen.getByRole("button", { name: "Leave" }));
  return endPick;
}

/** Stores the empty story that a kill behind the camera leaves. */
async function storeInterruptedStory(): Promise<void> {
  await loadDrafts("user-1", services.draftFileStore, new AbortController().signal);
  await saveDraft({ ...buildDraft({ format: "story", caption: "" }), isImporting: true });
  unloadDrafts();
}

test("an import that outlasts the composer joins its draft", async () => {
  const endPick = await closeComposerDuringPick();

  await endPick({ status: "picked", files: [buildPickedMedia(), buildPickedMedia()] });

  expect(await screen.findByText("Saved to Drafts")).toBeOnTheScreen();
  expect(listDrafts()[0]?.values.attachments).toHaveLength(2);
});

test("an import that fails after the composer has closed is reported", async () => {
  services.imageEditor.scaleImage.mockRejectedValue(new Error("Could not decode"));
  const endPick = await closeComposerDuringPick();

  await endPick({ status: "picked", files: [buildPickedMedia()] });

  expect(await screen.findByText(/A file could not be opened/)).toBeOnTheScreen();
});

test("a pick that is cancelled after the composer has closed leaves no draft", async () => {
  const endPick = await closeComposerDuringPick();

  await endPick({ status: "cancelled" });

  await waitFor(() => expect(listDrafts()).toEqual([]));
});

test("an import that outlasts the session leaves no file on the phone", async () => {
  const endPick = await closeComposerDuringPick();
  screen.unmount();

  await endPick({ status: "picked", files: [buildPickedMedia()] });

  expect(services.imageEditor.scaleImage).toHaveBeenCalled();
  expect(await services.draftFileStore.listPaths("user-1")).toEqual([]);
});

test("a photo taken while Android killed the app joins its draft at the next start", async () => {
  await storeInterruptedStory();
  services.mediaPicker.takePendingMedia.mockResolvedValue([buildPickedMedia()]);

  const { onNavigate } = renderScreen(<DraftSync />, { services });

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({ name: "Composer", params: { contentId: "draft-1" } }),
  );
  expect(findDraft("draft-1")?.values.attachments).toMatchObject([{ crop: { ratio: "9:16" } }]);
});

test("an interrupted pick without a photo leaves no draft", async () => {
  await storeInterruptedStory();

  renderScreen(<DraftSync />, { services });

  await waitFor(() => expect(services.mediaPicker.takePendingMedia).toHaveBeenCalled());
  await waitFor(() => expect(listDrafts()).toEqual([]));
});
