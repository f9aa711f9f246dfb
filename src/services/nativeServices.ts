import type { AppServices } from "./AppServices";
import { NativeDatePicker } from "./DatePicker";
import { nativeDocumentPicker } from "./documentPicker";
import { nativeFileStore } from "./fileStore";
import { NativeLocationMap } from "./LocationMap";
import { nativeLocationProvider } from "./locationProvider";
import { nativePasskeyAuthenticator } from "./passkeyAuthenticator";
import { NativePdfView } from "./PdfView";
import { createSocketPushGateway } from "./pushGateway";
import { nativeShareSheet } from "./shareSheet";
import { secureTokenStorage } from "./tokenStorage";

export function createNativeServices(apiUrl: string): AppServices {
  return {
    DatePicker: NativeDatePicker,
    documentPicker: nativeDocumentPicker,
    fileStore: nativeFileStore,
    LocationMap: NativeLocationMap,
    locationProvider: nativeLocationProvider,
    passkeyAuthenticator: nativePasskeyAuthenticator,
    PdfView: NativePdfView,
    pushGateway: createSocketPushGateway(apiUrl),
    shareSheet: nativeShareSheet,
    tokenStorage: secureTokenStorage,
  };
}
