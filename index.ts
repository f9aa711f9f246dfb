import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { createNativeServices } from "./src/services/nativeServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled.");
}
const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, services }));
