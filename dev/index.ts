import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "../src/App";
import { createBrowserServices } from "./services/browserServices";

declare global {
  /** Set by the page that serves the exported preview to end-to-end tests. */
  var VITRIN_API_URL: string | undefined;
}

const apiUrl = globalThis.VITRIN_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? "";
const services = createBrowserServices(apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, services }));
