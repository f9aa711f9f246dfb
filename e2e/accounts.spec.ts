import { logInToMeta } from "./support/accounts";
import { createNetwork, expect, test } from "./support/fixtures";

test("a dealer connects through the Meta login", async ({ openApp }) => {
  const [dealer] = (await createNetwork([{ accountStatus: null }])).dealers;
  const page = await openApp(dealer.email);

  await page.getByRole("button", { name: "Connect accounts" }).click();
  await logInToMeta(page, page.getByRole("button", { name: "Continue with Facebook" }));
  await page.getByRole("button", { name: "Facebook Page: Choose" }).click();
  await page.getByRole("radio", { name: "@ilgazoto" }).click();
  await page.getByRole("button", { name: "Connect", exact: true }).click();

  await expect(page.getByText("Connected", { exact: true })).toHaveCount(3);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("Create your first post")).toBeVisible();
});
