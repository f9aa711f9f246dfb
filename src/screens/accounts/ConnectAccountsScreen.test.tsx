import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildDealerAccounts } from "../../../test/factories/dashboards";
import { renderScreen, setOnline } from "../../../test/render";
import { serveError, serveRoute } from "../../../test/server";
import type { LoginOptions, StartedMetaLogin } from "../../api/generated";
import type { LoginResult } from "../../services/loginBrowser";
import { ConnectAccountsScreen } from "./ConnectAccountsScreen";

const PAGE = { id: "1", name: "Ilgaz Oto", instagramUsername: "ilgazoto", canPublish: true };
const AD_ACCOUNT = { id: "3", name: "Reklam", currency: "TRY", isActive: true };

async function logIn(
  options: Partial<LoginOptions> = {},
  result: LoginResult = { status: "authorized", code: "code-1" },
) {
  serveRoute("get", "/social-accounts", buildDealerAccounts({ status: "not_connected" }));
  serveRoute<StartedMetaLogin>("post", "/social-accounts/login", {
    authorizationUrl: "https://login.example.com",
    returnUrl: "vitrin://meta-login",
    state: "state-1",
  });
  serveRoute<LoginOptions>("post", "/social-accounts/login/code", {
    loginId: "login-1",
    pages: [PAGE],
    adAccounts: [AD_ACCOUNT],
    requiredAdAccount: null,
    unavailableFeatures: [],
    ...options,
  });
  const loginBrowser = { openLogin: async () => result };
  renderScreen(<ConnectAccountsScreen />, { services: { loginBrowser } });
  fireEvent.press(await screen.findByRole("button", { name: "Continue with Facebook" }));
}

test("the only Page and ad account are preselected", async () => {
  const requests = serveRoute("put", "/social-accounts", buildDealerAccounts());
  await logIn();

  fireEvent.press(await screen.findByRole("button", { name: "Connect" }));

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({
    loginId: "login-1",
    pageId: "1",
    includesInstagram: true,
    adAccountId: "3",
  });
});

test("a search without Turkish letters finds the last of 310 Pages", async () => {
  const pages = Array.from({ length: 310 }, (_, index) => ({
    ...PAGE,
    id: `${index}`,
    name: `Şube ${index}`,
  }));
  await logIn({ pages });
  fireEvent.press(await screen.findByRole("button", { name: "Facebook Page: Choose" }));

  fireEvent.changeText(await screen.findByLabelText("Search by name"), "sube 309");

  expect(await screen.findByRole("radio", { name: /Şube 309/ })).toBeEnabled();
});

test("a declined permission names what will not work", async () => {
  await logIn({ unavailableFeatures: ["instagram_publishing"] });

  expect(await screen.findByText("• Publishing on Instagram")).toBeVisible();
});

test("an ad account in another currency cannot be selected", async () => {
  await logIn({ adAccounts: [{ ...AD_ACCOUNT, currency: "EUR" }] });

  fireEvent.press(await screen.findByRole("button", { name: /^Ad account:/ }));

  expect(await screen.findByRole("radio", { name: /uses EUR/ })).toBeDisabled();
});

test("a failed login shows an error", async () => {
  await logIn({}, { status: "failed" });

  expect(await screen.findByText(/login did not finish/)).toBeVisible();
});

test("a refused disconnect shows the reason", async () => {
  serveRoute("get", "/social-accounts", buildDealerAccounts());
  serveError("delete", "/social-accounts", 409, { code: "ad_account_has_open_ads" });
  renderScreen(<ConnectAccountsScreen />);
  fireEvent.press(await screen.findByRole("button", { name: "Disconnect" }));
  await screen.findByText("Disconnect your accounts?");

  fireEvent.press(screen.getAllByRole("button", { name: "Disconnect" }).at(-1)!);

  expect(await screen.findByText(/You still have open ads/)).toBeVisible();
});

test("reconnecting is disabled offline", async () => {
  serveRoute("get", "/social-accounts", buildDealerAccounts());
  renderScreen(<ConnectAccountsScreen />);
  const button = await screen.findByRole("button", { name: "Reconnect" });

  setOnline(false);

  expect(button).toBeDisabled();
});
