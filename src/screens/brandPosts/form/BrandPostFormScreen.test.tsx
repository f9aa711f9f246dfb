import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { buildManagerProfile } from "../../../../test/factories/profiles";
import { createMediaServices, deferPick } from "../../../../test/mediaServices";
import { renderScreen } from "../../../../test/render";
import { serveError, serveRoute } from "../../../../test/server";
import type { BrandPostPreview } from "../../../api/generated";
import { BrandPostFormScreen } from "./BrandPostFormScreen";

const PREVIEW: BrandPostPreview = {
  fieldErrors: [],
  eligibleCount: 4,
  blockedDealers: [
    {
      id: "dealer-2",
      name: "Ilgaz Oto",
      blocker: { field: "platforms", code: "no_connected_account", params: {} },
    },
  ],
  dealerPreview: null,
};

let services: ReturnType<typeof createMediaServices>;

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole("button", { name, disabled: false }));

async function openCaptionStep(): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Title"), "Kış bakımı");
  await pressButton("Next");
  await screen.findByRole("button", { name: "City" });
}

async function openReviewStep(): Promise<void> {
  await openCaptionStep();
  await pressButton("Next");
  await pressButton("Marmara");
  await pressButton("Next");
}

beforeEach(() => {
  serveRoute("get", "/content/limits", { maxCaptionLength: 2200, maxScheduleDays: 75 });
  serveRoute("get", "/suspensions/active", { items: [] });
  serveRoute("post", "/content/validate", { fieldErrors: [], bannedWords: [], captionLength: 0 });
  serveRoute("post", "/brand-posts/preview", PREVIEW);
  services = createMediaServices();
  renderScreen(<BrandPostFormScreen />, { profile: buildManagerProfile(), services });
});

test("a missing title keeps the first step open", async () => {
  await pressButton("Next");

  expect(await screen.findByText("This field is required.")).toBeOnTheScreen();
});

test("Next is disabled until an import has ended", async () => {
  const endPick = deferPick(services);

  await pressButton(/Choose from gallery/);
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();

  await endPick({ status: "cancelled" });
  expect(screen.getByRole("button", { name: "Next" })).toBeEnabled();
});

test("consecutive chips insert their variables at the cursor", async () => {
  await openCaptionStep();
  const caption = screen.getByLabelText("Caption");
  fireEvent.changeText(caption, "Hello !");
  fireEvent(caption, "selectionChange", { nativeEvent: { selection: { start: 6, end: 6 } } });

  await pressButton("City");
  await pressButton("Phone");

  expect(caption).toHaveTextContent("Hello {city}{phone}!");
});

test("the review names the dealers that cannot take the post", async () => {
  await openReviewStep();

  expect(await screen.findByText("Ilgaz Oto")).toBeOnTheScreen();
  expect(screen.getByText("There is no connected account for this post.")).toBeOnTheScreen();
});

test("an error at confirmation reopens the step of its field", async () => {
  serveError("post", "/brand-posts", 422, {
    fieldErrors: [{ field: "audience", code: "audience_required", params: {} }],
  });
  await openReviewStep();

  await pressButton("Send offer");

  expect(await screen.findByText("Choose at least one region or dealer.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Marmara" })).toBeSelected();
});
