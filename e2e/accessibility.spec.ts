import { SCREEN_STATES } from "./states";
import { expect, test } from "./support/fixtures";
import {
  findInaccessibleControls,
  findLowContrastText,
  findTruncatedText,
} from "./support/layoutAudit";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test.describe("at the default text size", () => {
  for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} has no inaccessible control`, async ({ app, page }) => {
      await openState(app);
      await app.setColorScheme("light");

      expect(await page.evaluate(findInaccessibleControls)).toEqual([]);
    });

    test(`${stateName} has no low-contrast text in either theme`, async ({ app, page }) => {
      await openState(app);

      await app.setColorScheme("light");
      const lightViolations = await page.evaluate(findLowContrastText);
      await app.setColorScheme("dark");
      const darkViolations = await page.evaluate(findLowContrastText);

      expect([...lightViolations, ...darkViolations]).toEqual([]);
    });
  }
});

test.describe("at Extra large with a system font scale of 2", () => {
  test.use({ textScale: "xlarge", fontScale: 2 });

  for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} truncates no text`, async ({ app, page }) => {
      await openState(app);
      await app.waitForPaint();

      expect(await page.evaluate(findTruncatedText)).toEqual([]);
    });
  }
});

test("reduced motion stops the Checking spinner", async ({ app, page }) => {
  await SCREEN_STATES.checking(app);
  await app.waitForPaint();
  const firstFrame = await page.screenshot();

  await app.waitForPaint();

  expect(firstFrame.equals(await page.screenshot())).toBe(true);
});
