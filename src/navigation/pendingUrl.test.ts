import { renderHook } from "@testing-library/react-native";
import { Linking } from "react-native";
import { consumePendingUrl, useDeferIncomingUrls } from "./pendingUrl";

const CONTENT_URL = "vitrin://content/content-1";

function receiveUrlWhileSignedOut(url: string): void {
  const { unmount } = renderHook(useDeferIncomingUrls);
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  listener({ url });
  unmount();
}

test("a URL that arrives while signed out is pending after sign-in", async () => {
  receiveUrlWhileSignedOut(CONTENT_URL);

  expect(await consumePendingUrl()).toBe(CONTENT_URL);
});

test("a consumed URL is not pending for the next user", async () => {
  receiveUrlWhileSignedOut(CONTENT_URL);

  await consumePendingUrl();

  expect(await consumePendingUrl()).toBeNull();
});
