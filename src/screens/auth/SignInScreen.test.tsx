import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildDealerProfile } from "../../../test/factories/profiles";
import { renderScreen } from "../../../test/render";
import { serveError, serveNetworkFailure, serveRoute } from "../../../test/server";
import type { SignInResult } from "../../api/generated";
import { SignInScreen } from "./SignInScreen";

const passkeyAuthenticator = {
  isSupported: () => true,
  createCredential: jest.fn(),
  getAssertion: jest.fn(),
};

function requestCode(email: string) {
  const tokenStorage = { readToken: jest.fn(), writeToken: jest.fn(), deleteToken: jest.fn() };
  renderScreen(<SignInScreen />, {
    profile: null,
    services: { tokenStorage, passkeyAuthenticator },
  });
  fireEvent.changeText(screen.getByLabelText("Work email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Email me a code" }));
  return tokenStorage;
}

test("an unknown account is told to contact headquarters", async () => {
  serveError("post", "/auth/challenge", 404, { code: "account_not_found" });

  requestCode("nobody@example.com");

  expect(await screen.findByText("No account found; contact your headquarters.")).toBeVisible();
});

test("a malformed email shows a field error", async () => {
  requestCode("nobody");

  expect(await screen.findByText("Enter a valid email address.")).toBeVisible();
});

test("an unreachable server keeps the typed email", async () => {
  serveNetworkFailure("post", "/auth/challenge");

  requestCode("deniz@example.com");

  await screen.findByText(/could not be reached/);
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue("deniz@example.com");
});

test("the sixth digit submits the code and stores the token", async () => {
  serveRoute("post", "/auth/challenge");
  serveRoute<SignInResult>("post", "/auth/verify", {
    token: "token-1",
    profile: buildDealerProfile(),
  });
  const tokenStorage = requestCode("deniz@example.com");

  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123 456");

  await waitFor(() => expect(tokenStorage.writeToken).toHaveBeenCalledWith("token-1"));
});
