import { SCREEN_STATES } from "./states";
import { expect, test } from "./support/fixtures";
import {
  findInaccessibleControls,
  findLowContrastText,
  findTruncatedText,
} from "./support/layoutAudit";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test.describe("at the default text size, in both themes", () => {
  for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} has no accessibility violation`, async ({ app, page }) => {
      await openState(app);

      await app.setColorScheme("light");
      const controlViolations = await page.evaluate(findInaccessibleControls);
      const lightViolations = await page.evaluate(findLowContrastText);
      await app.setColorScheme("dark");
      const darkViolations = await page.evaluate(findLowContrastText);

      expect([...controlViolations, ...lightViolations, ...darkViolations]).toEqual([]);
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
