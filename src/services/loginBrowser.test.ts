import { openAuthSessionAsync } from "expo-web-browser";
import { nativeLoginBrowser } from "./loginBrowser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const LOGIN = {
  authorizationUrl: "https://login.example.com/dialog/oauth?state=state-1",
  returnUrl: "vitrin://meta-login",
  state: "state-1",
};
const openAuthSession = openAuthSessionAsync as jest.Mock;

test("opens the server's address and waits for the app's", async () => {
  openAuthSession.mockResolvedValue({ type: "cancel" });

  await nativeLoginBrowser.openLogin(LOGIN);

  expect(openAuthSession).toHaveBeenLastCalledWith(LOGIN.authorizationUrl, LOGIN.returnUrl, {});
});

test.each([
  ["code=code-1&state=state-1#_=_", { status: "authorized", code: "code-1" }],
  ["code=code-1&state=another-state", { status: "failed" }],
  ["error=access_denied&state=state-1", { status: "cancelled" }],
  ["error=server_error&state=state-1", { status: "failed" }],
])("a redirect with %s gives %j", async (query, expectedResult) => {
  openAuthSession.mockResolvedValue({ type: "success", url: `${LOGIN.returnUrl}?${query}` });

  expect(await nativeLoginBrowser.openLogin(LOGIN)).toEqual(expectedResult);
});

test.each(["cancel", "dismiss"])("closing the browser (%s) cancels the login", async (type) => {
  openAuthSession.mockResolvedValue({ type });

  expect(await nativeLoginBrowser.openLogin(LOGIN)).toEqual({ status: "cancelled" });
});
