import { createContext, useContext, type ComponentType } from "react";
import type { DatePickerProps } from "./DatePicker";
import type { DocumentPicker } from "./documentPicker";
import type { FileStore } from "./fileStore";
import type { LocationProvider } from "./locationProvider";
import type { LocationMapProps } from "./LocationMap";
import type { PasskeyAuthenticator } from "./passkeyAuthenticator";
import type { PdfViewProps } from "./PdfView";
import type { PushGateway } from "./pushGateway";
import type { ShareSheet } from "./shareSheet";
import type { TokenStorage } from "./tokenStorage";

/** The device capabilities that an entry point hands to the app. */
export interface AppServices {
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  LocationMap: ComponentType<LocationMapProps>;
  locationProvider: LocationProvider;
  passkeyAuthenticator: PasskeyAuthenticator;
  PdfView: ComponentType<PdfViewProps>;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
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
