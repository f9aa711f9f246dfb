import { getAddresses } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

const SCREENS = [
  { name: "brand-list", path: "brand-posts", apiPath: "/brand-posts" },
  { name: "suspension", path: "suspensions", apiPath: "/suspensions/active" },
  { name: "caps", path: "budget-caps", apiPath: "/budget-caps" },
];

for (const { name, path, apiPath } of SCREENS) {
  test(`${name} while loading and after a failure`, async ({ openApp, capture, t }) => {
    const page = await openApp((await createNetwork()).adminEmail, path);
    const { apiUrl } = await getAddresses();

    await captureLoadStates({ page, capture, t }, `${apiUrl}${apiPath}*`, name);
  });
}
