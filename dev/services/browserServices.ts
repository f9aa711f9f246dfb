import type { AppServices } from "../../src/services/AppServices";
import { nativeImageEditor } from "../../src/services/imageEditor";
import { nativePasskeyAuthenticator } from "../../src/services/passkeyAuthenticator";
import { createSocketPushGateway } from "../../src/services/pushGateway";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { browserDocumentPicker, browserFileStore, browserShareSheet } from "./browserFiles";
import { BrowserLocationMap } from "./BrowserLocationMap";
import { browserDraftFileStore, browserMediaPicker, browserVideoCompressor } from "./browserMedia";
import { BrowserPdfView } from "./BrowserPdfView";
import { BrowserRichTextInput } from "./BrowserRichTextInput";
import { popupLoginBrowser } from "./popupLoginBrowser";
import { createScriptedPushGateway } from "./scriptedPushGateway";

const TOKEN_KEY = "vitrin.token";
const ANKARA = { latitude: 39.9208, longitude: 32.8541 };

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    DatePicker: BrowserDatePicker,
    documentPicker: browserDocumentPicker,
    draftFileStore: browserDraftFileStore,
    fileStore: browserFileStore,
    // expo-image-manipulator runs on a canvas in the browser.
    imageEditor: nativeImageEditor,
    LocationMap: BrowserLocationMap,
    locationProvider: {
      async getCurrentLocation() {
        const { state } = await navigator.permissions.query({ name: "geolocation" });
        return state === "denied" ? { status: "denied" } : { status: "found", ...ANKARA };
      },
    },
    mediaPicker: browserMediaPicker,
    // The library uses the browser's own WebAuthn API here.
    passkeyAuthenticator: nativePasskeyAuthenticator,
    loginBrowser: popupLoginBrowser,
    PdfView: BrowserPdfView,
    pushGateway: location.search.includes("scripted-push")
      ? createScriptedPushGateway()
      : createSocketPushGateway(apiUrl),
    RichTextInput: BrowserRichTextInput,
    shareSheet: browserShareSheet,
    videoCompressor: browserVideoCompressor,
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => {
        localStorage.removeItem(TOKEN_KEY);
        // The address bar would reopen the previous user's screen after the next sign-in.
        history.replaceState(null, "", "/");
      },
    },
  };
}
