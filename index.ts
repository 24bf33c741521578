import { registerRootComponent } from "expo";
import { createElement } from "react";

import storeClient from "./modules/store-billing";
import App from "./src/App";
import { createDeviceServices } from "./src/services/deviceServices";
import { secureStorage } from "./src/services/secureStorage";
import { recognizeText } from "./src/services/textRecognition";

// app.config.ts fails a production build in which this is not an HTTPS address.
const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);
const services = createDeviceServices({ apiUrl, secureStorage, storeClient, recognizeText });

registerRootComponent(() => createElement(App, { services }));
