import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import App from "../../src/App";
import { getDevHost } from "./devHost";
import { createPhoneServices } from "./phoneServices";
import { createPreviewServices } from "./preview/previewServices";

const devApiUrl = `http://${getDevHost()}:${process.env.EXPO_PUBLIC_API_PORT}`;
const services =
  Platform.OS === "web" ? createPreviewServices(devApiUrl) : createPhoneServices(devApiUrl);

registerRootComponent(() => createElement(App, { services }));
