import { expect, test } from "./support/appTest.mjs";

test.use({ camera: "none" });

test("a browser without a camera shows the labelled demo desk", async ({ artist }) => {
  await artist.pick();
  await artist.tap("Next");
  await expect(artist.text("Demo desk: no camera was found.")).toBeVisible();
  await artist.lock();
});
