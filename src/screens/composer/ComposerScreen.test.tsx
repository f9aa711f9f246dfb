import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { mockBackButton } from "../../../test/backButton";
import { serveDraftRoutes } from "../../../test/draftServer";
import { buildDealer, buildDealerProfile } from "../../../test/factories/profiles";
import { buildPickedMedia, createMediaServices } from "../../../test/mediaServices";
import { renderScreen, setOnline } from "../../../test/render";
import {
  serveError,
  serveNetworkFailure,
  servePendingRequest,
  serveRoute,
} from "../../../test/server";
import type { ContentFields, ContentValidation } from "../../api/generated";
import * as platformField from "../../components/PlatformField";
import * as stepIndicator from "../../components/StepIndicator";
import { listDrafts } from "../../stores/drafts";
import { ComposerScreen } from "./ComposerScreen";
import { DraftSync } from "./DraftSync";

async function renderComposer({
  requiresApproval = true,
  contentId = undefined as string | undefined,
} = {}) {
  const remote = serveDraftRoutes();
  const services = createMediaServices();
  const { queryClient } = renderScreen(
    <>
      <DraftSync />
      <ComposerScreen route={{ params: { contentId } }} />
    </>,
    { services, profile: buildDealerProfile({ dealer: buildDealer({ requiresApproval }) }) },
  );
  const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { remote, services, waitUntilIdle };
}

async function press(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

const getCaptionInput = () => screen.getByPlaceholderText(/tell your customers/);
const getSubmitButton = () => screen.getByRole("button", { name: "Submit for approval" });
const getAttachments = () => listDrafts()[0]!.values.attachments;

async function addPhoto(): Promise<void> {
  await press(/Choose from gallery/);
  await screen.findByRole("button", { name: "Remove" });
}

async function openPreview(): Promise<void> {
  await press("Next");
  await press("Next");
  await press("Next");
}

test("typing renders the caption editor and not the form around it", async () => {
  const { waitUntilIdle } = await renderComposer();
  await press("Next");
  await waitUntilIdle();
  const surroundings = [
    jest.spyOn(stepIndicator, "StepIndicator"),
    jest.spyOn(platformField, "PlatformField"),
  ];

  for (const text of ["Y", "Ye", "Yen", "Yeni"]) {
    fireEvent.changeText(getCaptionInput(), text);
  }
  const renderCounts = surroundings.map((component) => component.mock.calls.length);
  fireEvent.press(screen.getByRole("checkbox", { name: /Facebook/ }));

  expect(screen.getByText("4 / 2,200")).toBeVisible();
  expect(renderCounts).toEqual([0, 0]);
  // The spies do record a change that concerns the form.
  surroundings.forEach((component) => expect(component).toHaveBeenCalled());
});

test("a banned word is highlighted inside the native input and blocks the next step", async () => {
  await renderComposer();
  serveRoute<ContentValidation>("post", "/content/validate", ({ body }) => ({
    fieldErrors: [],
    bannedWords: (body as ContentFields).caption
      ? [{ bannedWord: "indirim", start: 3, end: 10 }]
      : [],
    captionLength: 10,
  }));
  await press("Next");

  fireEvent.changeText(getCaptionInput(), "🚗 İNDİRİM");

  expect(await within(getCaptionInput()).findByTestId("caption-highlight")).toHaveTextContent(
    "İNDİRİM",
  );
  await waitFor(() => expect(screen.getByRole("button", { name: "Next" })).toBeDisabled());
});

test("the counter counts an emoji as two characters", async () => {
  await renderComposer();
  await press("Next");

  fireEvent.changeText(getCaptionInput(), `${"a".repeat(2199)}🚗`);

  expect(screen.getByText("2,201 / 2,200")).toBeVisible();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("the footer says why an invalid caption disables Next", async () => {
  await renderComposer();
  await press("Next");

  fireEvent.changeText(getCaptionInput(), "a".repeat(2201));

  expect(screen.getByText("Fix what is marked above to continue.")).toBeVisible();
});

test("a denied permission is explained with a link to the system settings", async () => {
  const { services } = await renderComposer();
  services.mediaPicker.pickMedia.mockResolvedValue({ status: "denied" });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();

  await press(/Take a photo/);
  await press("Open settings");

  expect(screen.getByText("Vitrin cannot use the camera")).toBeVisible();
  expect(openSettings).toHaveBeenCalled();
});

test("a file that cannot be opened does not cost the others", async () => {
  const { services } = await renderComposer();
  services.mediaPicker.pickMedia.mockResolvedValue({
    status: "picked",
    files: [buildPickedMedia(), buildPickedMedia()],
  });
  services.imageEditor.scaleImage.mockRejectedValueOnce(new Error("Could not decode"));

  await addPhoto();

  expect(screen.getByText(/A file could not be opened/)).toBeVisible();
  expect(getAttachments()).toHaveLength(1);
});

test("moving a photo changes the order", async () => {
  const { services } = await renderComposer();
  services.mediaPicker.pickMedia.mockResolvedValue({
    status: "picked",
    files: [buildPickedMedia(), buildPickedMedia()],
  });
  await addPhoto();
  const [firstId, secondId] = getAttachments().map(({ id }) => id);

  await press("Move right");

  expect(getAttachments().map(({ id }) => id)).toEqual([secondId, firstId]);
});

test("switching to a story crops the photo to 9:16", async () => {
  await renderComposer();
  await addPhoto();

  await press("Story");

  expect(getAttachments()).toMatchObject([{ crop: { ratio: "9:16" } }]);
});

test("the crop buttons zoom without a gesture", async () => {
  await renderComposer();
  await addPhoto();

  await press("Crop");
  await press("Zoom in");
  await press("Apply");

  expect(getAttachments()).toMatchObject([{ crop: { zoom: 1.25 } }]);
});

test("a reel that is too long is flagged before it is uploaded", async () => {
  const { services, waitUntilIdle } = await renderComposer();
  const video = buildPickedMedia({ kind: "video", durationSeconds: 120 });
  services.mediaPicker.pickMedia.mockResolvedValue({ status: "picked", files: [video] });
  await press("Reel");
  await waitUntilIdle();
  setOnline(false);

  await press(/Choose from gallery/);

  expect(await screen.findByText(/at most 90 seconds/)).toBeVisible();
});

test("a failed upload can be retried", async () => {
  await renderComposer();
  serveNetworkFailure("post", "/media");
  await addPhoto();
  const retryButton = await screen.findByRole("button", { name: "Retry upload: Photo 1" });
  const remote = serveDraftRoutes();

  fireEvent.press(retryButton);

  await waitFor(() => expect(remote.uploadedIds).toHaveLength(1));
});

test.each([
  [true, false, "Submit for approval"],
  [false, false, "Publish now"],
  [false, true, "Confirm schedule"],
])(
  "with requiresApproval %s and a date %s the button says %s",
  async (requiresApproval, isScheduled, label) => {
    await renderComposer({ requiresApproval });
    await press("Next");
    await press("Next");

    fireEvent.press(
      screen.getByRole("radio", { name: isScheduled ? /Choose a date/ : /Publish now/ }),
    );
    await press("Next");

    expect(screen.getByRole("button", { name: label })).toBeVisible();
  },
);

test("a refused submission shows the reason and keeps the draft", async () => {
  await renderComposer();
  serveError("post", "/content/:id/submit", 422, {
    fieldErrors: [
      { field: "scheduledLocalTime", code: "schedule_too_soon", params: { limit: 10 } },
    ],
  });
  await addPhoto();
  await openPreview();
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());

  await press("Submit for approval");

  expect(await screen.findByText(/at least 10 minutes from now/)).toBeVisible();
  expect(getAttachments()).toHaveLength(1);
});

test("a double tap on the last Next does not submit", async () => {
  const { remote } = await renderComposer();
  await addPhoto();
  await waitFor(() => expect(remote.writes).toEqual(["create"]));
  await press("Next");
  await press("Next");

  fireEvent.press(screen.getByRole("button", { name: "Next" }));

  expect(getSubmitButton()).toBeDisabled();
});

test("the steps are locked while a submission is in flight", async () => {
  await renderComposer();
  const failSubmission = servePendingRequest("post", "/content/:id/submit");
  await addPhoto();
  await openPreview();
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());

  await press("Submit for approval");
  await screen.findByRole("button", { name: "Submit for approval", busy: true });
  await press(/Caption/);
  await press("Back");

  expect(getSubmitButton()).toBeVisible();
  failSubmission();
  await waitFor(() => expect(getSubmitButton()).not.toBeBusy());
});

test("Android's back button returns to the previous step", async () => {
  const pressBackButton = mockBackButton();
  await renderComposer();
  await press("Next");

  pressBackButton();

  expect(screen.getByRole("button", { name: /Choose from gallery/ })).toBeVisible();
});

test("Next waits for picked files that are still being imported", async () => {
  const { services } = await renderComposer();
  services.imageEditor.scaleImage.mockReturnValue(new Promise(() => {}));

  fireEvent.press(await screen.findByRole("button", { name: /Choose from gallery/ }));

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("a deleted item cannot be opened", async () => {
  await renderComposer({ contentId: "content-9" });

  expect(await screen.findByText(/no longer exists/)).toBeVisible();
  expect(screen.getByText("Not available")).toBeVisible();
});

test("a draft survives a crash and the restart", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await renderComposer();
  await press("Next");
  fireEvent.changeText(getCaptionInput(), "Yeni SUV");
  const field = jest.spyOn(platformField, "PlatformField").mockImplementation(() => {
    throw new Error("Render failed");
  });
  fireEvent.press(screen.getByRole("checkbox", { name: /Facebook/ }));
  field.mockRestore();

  await press("Restart");

  await waitFor(() => expect(listDrafts()[0]?.values.caption).toBe("Yeni SUV"));
});
