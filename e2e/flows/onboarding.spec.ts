import { expect, test } from "../support/fixtures";

test("a swipe moves from the first card to the second", async ({ app, page }) => {
  await app.launch({ isFirstLaunch: true });

  await app.swipeLeft(page.getByRole("heading"));

  await expect(app.getButton("Agree and continue")).toBeVisible();
});

test("the privacy card cannot be swiped past", async ({ app, page }) => {
  await app.launch({ isFirstLaunch: true });
  await app.tapButton("Next");

  await app.swipeLeft(page.getByRole("heading"));
  await app.waitForPaint();

  await expect(app.getButton("Agree and continue")).toBeVisible();
});

test("the server accepts the events of an install from a campaign link", async ({ app, page }) => {
  await app.launch({ isFirstLaunch: true, query: { utm_source: "radio" } });
  await app.tapButton("Next");

  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) => candidate.request().postData()?.includes('"radio"') === true,
    ),
    app.tapButton("Agree and continue"),
  ]);

  expect(response.status()).toBe(204);
});
