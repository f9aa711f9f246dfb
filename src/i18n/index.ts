import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { formatAmount } from "../utils/numbers";
import * as english from "./en";
import * as turkish from "./tr";

/** Each area translates the error codes of its own endpoints. All are looked up as `errors.<code>`. */
function mergeErrors(areas: typeof english): typeof english {
  const areaErrors = Object.values(areas).map((area) => ("errors" in area ? area.errors : {}));
  return { ...areas, errors: Object.assign({}, areas.errors, ...areaErrors) };
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === "tr" ? "tr" : "en",
  resources: {
    en: { translation: mergeErrors(english) },
    tr: { translation: mergeErrors(turkish) },
  },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add("amount", (value, language) => formatAmount(value, language ?? "en"));
