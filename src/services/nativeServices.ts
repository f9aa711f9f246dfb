import type { AppServices } from "./AppServices";
import { NativeDatePicker } from "./DatePicker";
import { nativeDocumentPicker } from "./documentPicker";
import { nativeDraftFileStore } from "./draftFileStore";
import { nativeFileStore } from "./fileStore";
import { nativeImageEditor } from "./imageEditor";
import { NativeLocationMap } from "./LocationMap";
import { nativeLocationProvider } from "./locationProvider";
import { nativeLoginBrowser } from "./loginBrowser";
import { nativeMediaPicker } from "./mediaPicker";
import { nativePasskeyAuthenticator } from "./passkeyAuthenticator";
import { NativePdfView } from "./PdfView";
import { createSocketPushGateway } from "./pushGateway";
import { NativeRichTextInput } from "./RichTextInput";
import { nativeShareSheet } from "./shareSheet";
import { secureTokenStorage } from "./tokenStorage";
import { nativeVideoCompressor } from "./videoCompressor";

export function createNativeServices(apiUrl: string): AppServices {
  return {
    DatePicker: NativeDatePicker,
    documentPicker: nativeDocumentPicker,
    draftFileStore: nativeDraftFileStore,
    fileStore: nativeFileStore,
    imageEditor: nativeImageEditor,
    LocationMap: NativeLocationMap,
    locationProvider: nativeLocationProvider,
    loginBrowser: nativeLoginBrowser,
    mediaPicker: nativeMediaPicker,
    passkeyAuthenticator: nativePasskeyAuthenticator,
    PdfView: NativePdfView,
    pushGateway: createSocketPushGateway(apiUrl),
    RichTextInput: NativeRichTextInput,
    shareSheet: nativeShareSheet,
    videoCompressor: nativeVideoCompressor,
    tokenStorage: secureTokenStorage,
  };
}
