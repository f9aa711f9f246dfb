import { createContext, useContext, type ComponentType } from "react";
import type { DatePickerProps } from "./DatePicker";
import type { DocumentPicker } from "./documentPicker";
import type { DraftFileStore } from "./draftFileStore";
import type { FileStore } from "./fileStore";
import type { ImageEditor } from "./imageEditor";
import type { LocationMapProps } from "./LocationMap";
import type { LocationProvider } from "./locationProvider";
import type { LoginBrowser } from "./loginBrowser";
import type { MediaPicker } from "./mediaPicker";
import type { PasskeyAuthenticator } from "./passkeyAuthenticator";
import type { PdfViewProps } from "./PdfView";
import type { PushGateway } from "./pushGateway";
import type { RichTextInputProps } from "./RichTextInput";
import type { ShareSheet } from "./shareSheet";
import type { TokenStorage } from "./tokenStorage";
import type { VideoCompressor } from "./videoCompressor";

/** The device capabilities that an entry point hands to the app. */
export interface AppServices {
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPicker;
  draftFileStore: DraftFileStore;
  fileStore: FileStore;
  imageEditor: ImageEditor;
  LocationMap: ComponentType<LocationMapProps>;
  locationProvider: LocationProvider;
  loginBrowser: LoginBrowser;
  mediaPicker: MediaPicker;
  passkeyAuthenticator: PasskeyAuthenticator;
  PdfView: ComponentType<PdfViewProps>;
  pushGateway: PushGateway;
  RichTextInput: ComponentType<RichTextInputProps>;
  shareSheet: ShareSheet;
  videoCompressor: VideoCompressor;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error("useServices requires a ServicesContext provider.");
  }
  return services;
}
