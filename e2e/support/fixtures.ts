import { test as baseTest, expect } from "@playwright/test";

import { AppDriver, type DeviceOptions } from "./appDriver";

export const test = baseTest.extend<DeviceOptions & { app: AppDriver }>({
  textScale: ["large", { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  app: async ({ page, textScale, fontScale, safeAreaInsets }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));

    await provideFixture(new AppDriver(page, { textScale, fontScale, safeAreaInsets }));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
