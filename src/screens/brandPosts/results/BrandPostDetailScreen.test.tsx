import { screen, userEvent } from "@testing-library/react-native";
import { buildBrandPost } from "../../../../test/factories/brandPosts";
import { buildManagerProfile } from "../../../../test/factories/profiles";
import { renderScreen } from "../../../../test/render";
import { serveRoute } from "../../../../test/server";
import { BrandPostDetailScreen } from "./BrandPostDetailScreen";

function renderResults(post = buildBrandPost()): void {
  serveRoute("get", "/brand-posts/post-1", post);
  serveRoute("get", "/brand-posts/post-1/dealers", { items: [], nextCursor: null });
  renderScreen(<BrandPostDetailScreen route={{ params: { brandPostId: "post-1" } }} />, {
    profile: buildManagerProfile(),
  });
}

test("Retry reports the failures that it skipped", async () => {
  serveRoute("post", "/brand-posts/post-1/retry", { retriedCount: 1, skippedCount: 1 });
  renderResults();

  await userEvent.press(await screen.findByRole("button", { name: "Retry 2 failed" }));

  expect(await screen.findByText(/Retried: 1\. Skipped .*: 1\./)).toBeOnTheScreen();
});

test("cancelling asks first, with the number of affected dealers", async () => {
  const requests = serveRoute("post", "/brand-posts/post-1/cancel");
  renderResults();

  await userEvent.press(await screen.findByRole("button", { name: "Cancel the rest" }));

  expect(await screen.findByText("Cancel for 3 dealers?")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("a post that no dealer has published is cancelled as a whole", async () => {
  const post = buildBrandPost();
  renderResults({ ...post, counts: { ...post.counts, published: 0, scheduled: 3 } });

  expect(await screen.findByRole("button", { name: "Cancel post" })).toBeOnTheScreen();
});

test("the summary lists only the statuses that dealers have", async () => {
  renderResults();

  expect(await screen.findByLabelText("Failed: 2")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Scheduled/)).toBeNull();
});

test("the caption names its variables in the user's language", async () => {
  renderResults();

  await userEvent.press(await screen.findByText("Kış bakımı"));

  expect(await screen.findByText("Kış bakımı için [Dealer name]")).toBeOnTheScreen();
});
