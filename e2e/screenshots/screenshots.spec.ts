import { SCREEN_STATES } from "../states";
import { REPOSITORY_DIRECTORY } from "../support/baseConfig";
import { test } from "../support/fixtures";

for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
  test(stateName, async ({ app, page }, { project }) => {
    const pathPrefix = `${REPOSITORY_DIRECTORY}/screenshots/${project.name}/${stateName}`;
    await openState(app);

    for (const colorScheme of ["dark", "light"] as const) {
      await app.setColorScheme(colorScheme);
      await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
    }

    // A screen that scrolls is also captured whole, in a window as tall as its content.
    const overflowHeight = await app.getScrollOverflow();
    const viewport = page.viewportSize();
    if (overflowHeight > 0 && viewport !== null) {
      await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
      await app.waitForPaint();
      await page.screenshot({ path: `${pathPrefix}-full.png` });
    }
  });
}
