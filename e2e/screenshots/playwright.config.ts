import { defineConfig } from "@playwright/test";

import { baseConfig } from "../support/baseConfig";
import type { DeviceOptions } from "../support/appDriver";

export default defineConfig<DeviceOptions>(baseConfig, {
  use: { contextOptions: { reducedMotion: "reduce" }, deviceScaleFactor: 2 },
  projects: [
    { name: "phone", use: { safeAreaInsets: { top: 47, bottom: 34 } } },
    {
      name: "small-xlarge",
      use: {
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
        textScale: "xlarge",
      },
    },
    {
      name: "tablet",
      use: {
        viewport: { width: 820, height: 1180 },
        safeAreaInsets: { top: 24, bottom: 20 },
        deviceScaleFactor: 1,
      },
    },
    {
      name: "font-scale-2",
      use: {
        safeAreaInsets: { top: 47, bottom: 34 },
        textScale: "xlarge",
        fontScale: 2,
        deviceScaleFactor: 1,
      },
    },
  ],
});
