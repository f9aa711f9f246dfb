import { getAddresses } from "../support/control";
import { createNetwork, test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { openTab } from "../support/navigation";

const CONTENT_PATH = `content/${crypto.randomUUID()}`;

interface Screen {
  name: string;
  role: "dealer" | "manager";
  path?: string;
  tab?: "Calendar" | "Inbox" | "Approvals";
  apiPath: string;
}

const SCREENS: Screen[] = [
  { name: "home", role: "dealer", apiPath: "/dealers/*/home" },
  { name: "calendar", role: "dealer", tab: "Calendar", apiPath: "/calendar*" },
  { name: "inbox", role: "dealer", tab: "Inbox", apiPath: "/notifications" },
  { name: "accounts", role: "dealer", path: "accounts", apiPath: "/social-accounts" },
  { name: "content", role: "dealer", path: CONTENT_PATH, apiPath: `/${CONTENT_PATH}` },
  { name: "submissions", role: "dealer", path: "submissions", apiPath: "/approvals*" },
  { name: "panel", role: "manager", apiPath: "/panel/*" },
  { name: "dealer-home", role: "manager", path: "dealers/:dealerId", apiPath: "/dealers/*/home" },
  { name: "approvals", role: "manager", tab: "Approvals", apiPath: "/approvals*" },
  { name: "brand-rules", role: "manager", path: "brand-rules", apiPath: "/brand-rules" },
];

for (const { name, role, path, tab, apiPath } of SCREENS) {
  test(`${name} while loading and after an error`, async ({ openApp, capture, t }) => {
    const { managerEmail, dealers } = await createNetwork();
    const email = role === "dealer" ? dealers[0].email : managerEmail;
    const page = await openApp(email, path?.replace(":dealerId", dealers[0].id));
    const { apiUrl } = await getAddresses();
    const openScreen = tab && (() => openTab(page, t(`tabs.${tab}`)));

    await captureLoadStates({ page, capture, t }, apiUrl + apiPath, name, openScreen);
  });
}
