import { fireEvent, screen } from "@testing-library/react-native";
import { serveDraftRoutes } from "../../../../test/draftServer";
import { buildAdQuote, buildQuickAdSetup } from "../../../../test/factories/ads";
import { buildPickedMedia, createMediaServices, deferPick } from "../../../../test/mediaServices";
import { renderScreen } from "../../../../test/render";
import { serveRoute } from "../../../../test/server";
import { QuickAdForm } from "./QuickAdForm";

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
}

/** Returns a function that ends the pick. */
async function remountMediaFieldDuringPick(): Promise<ReturnType<typeof deferPick>> {
  serveDraftRoutes();
  serveRoute("get", "/ads/posts", { items: [], nextCursor: null });
  serveRoute("post", "/ads/quote", buildAdQuote());
  const services = createMediaServices();
  const endPick = deferPick(services);
  renderScreen(<QuickAdForm setup={buildQuickAdSetup({ post: null })} />, { services });
  await pressButton("New media");
  await pressButton(/Choose from gallery/);
  await pressButton("Published post");
  await pressButton("New media");
  return endPick;
}

test("switching the source does not allow a second pick during an import", async () => {
  await remountMediaFieldDuringPick();

  expect(screen.getByRole("button", { name: /Choose from gallery/ })).toBeDisabled();
});

test("an import that outlasts its field joins the ad", async () => {
  const endPick = await remountMediaFieldDuringPick();

  await endPick({ status: "picked", files: [buildPickedMedia()] });

  expect(await screen.findByRole("button", { name: "Next", disabled: false })).toBeOnTheScreen();
});
