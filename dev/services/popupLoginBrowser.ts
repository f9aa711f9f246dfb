import { parseLoginParameters, type LoginBrowser } from "../../src/services/loginBrowser";

const CLOSE_POLL_INTERVAL_MS = 500;

/** A browser cannot open the app's scheme, so the fake login page posts that address back. */
export const popupLoginBrowser: LoginBrowser = {
  openLogin: ({ authorizationUrl }) =>
    new Promise((resolve) => {
      const url = new URL(authorizationUrl);
      url.searchParams.set("relay_origin", location.origin);
      const popup = window.open(url, "meta-login", "width=460,height=760");
      if (!popup) {
        resolve({ status: "failed" });
        return;
      }

      function handleMessage({ source, data }: MessageEvent<string>): void {
        if (source === popup) {
          resolve(parseLoginParameters(Object.fromEntries(new URL(data).searchParams)));
          popup?.close();
        }
      }

      window.addEventListener("message", handleMessage);
      const timer = setInterval(() => {
        if (popup.closed) {
          clearInterval(timer);
          window.removeEventListener("message", handleMessage);
          resolve({ status: "cancelled" });
        }
      }, CLOSE_POLL_INTERVAL_MS);
    }),
};
