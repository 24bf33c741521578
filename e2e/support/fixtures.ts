import { test as baseTest, expect } from "@playwright/test";

import { AppDriver, DEFAULT_DEVICE, type DeviceOptions } from "./appDriver";

export const test = baseTest.extend<DeviceOptions & { app: AppDriver }>({
  textScale: [DEFAULT_DEVICE.textScale, { option: true }],
  fontScale: [DEFAULT_DEVICE.fontScale, { option: true }],
  safeAreaInsets: [DEFAULT_DEVICE.safeAreaInsets, { option: true }],

  app: async ({ page, textScale, fontScale, safeAreaInsets }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));

    await provideFixture(new AppDriver(page, { textScale, fontScale, safeAreaInsets }));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
