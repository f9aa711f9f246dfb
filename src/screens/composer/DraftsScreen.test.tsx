import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { serveDraftRoutes } from "../../../test/draftServer";
import { buildContentSummary } from "../../../test/factories/content";
import { buildDraft } from "../../../test/factories/drafts";
import { renderScreen, setOnline } from "../../../test/render";
import { serveError, serveRoute } from "../../../test/server";
import { listDrafts } from "../../stores/drafts";
import { DraftsScreen } from "./DraftsScreen";
import { DraftSync } from "./DraftSync";

async function renderWithLocalDraft() {
  await AsyncStorage.setItem("vitrin.draft.user-1.v1.draft-1", JSON.stringify(buildDraft()));
  return renderScreen(
    <>
      <DraftSync />
      <DraftsScreen />
    </>,
  );
}

test("a synced draft is listed once, beside the server's other drafts", async () => {
  serveDraftRoutes();
  const items = [
    buildContentSummary({ id: "draft-1", title: "Yeni SUV" }),
    buildContentSummary({ title: "Kış bakımı" }),
  ];
  serveRoute("get", "/content", { items, nextCursor: null });

  await renderWithLocalDraft();

  await screen.findByText("Saved");
  expect(screen.getAllByText(/Yeni SUV|Kış bakımı/)).toHaveLength(2);
});

test("an unsynced draft can be deleted offline", async () => {
  setOnline(false);
  await renderWithLocalDraft();

  fireEvent.press(await screen.findByRole("button", { name: "Delete draft: Yeni SUV" }));
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test("a draft that the server refuses shows the reason", async () => {
  serveDraftRoutes();
  serveError("post", "/content", 403, { code: "forbidden" });

  await renderWithLocalDraft();

  expect(await screen.findByText("You do not have access to this.")).toBeVisible();
});

test("a synced draft leaves the phone once its item is submitted elsewhere", async () => {
  const remote = serveDraftRoutes();
  const { queryClient } = await renderWithLocalDraft();
  await screen.findByText("Saved");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  remote.changeItem("draft-1", { state: "pending" });
  await act(() => queryClient.invalidateQueries());

  await waitFor(() => expect(listDrafts()).toEqual([]));
});
