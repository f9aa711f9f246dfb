import type { AppServices } from "../../src/services/AppServices";
import { createSocketPushGateway } from "../../src/services/pushGateway";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { browserDocumentPicker, browserFileStore, browserShareSheet } from "./browserFiles";
import { BrowserLocationMap } from "./BrowserLocationMap";
import { BrowserPdfView } from "./BrowserPdfView";

const TOKEN_KEY = "vitrin.token";
const ANKARA = { latitude: 39.9208, longitude: 32.8541 };

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    DatePicker: BrowserDatePicker,
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    LocationMap: BrowserLocationMap,
    locationProvider: { getCurrentLocation: async () => ({ status: "found", ...ANKARA }) },
    PdfView: BrowserPdfView,
    pushGateway: createSocketPushGateway(apiUrl),
    shareSheet: browserShareSheet,
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
