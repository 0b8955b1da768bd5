import { test as base, expect } from "@playwright/test";
import { Artist } from "./artist.mjs";
import { deskFile } from "./desks.mjs";
import { PHONE, startPhoneBrowser } from "./phoneBrowser.mjs";

/** Gives each test a fresh install. It fails on an uncaught error, and on any request to another origin. */
export const test = base.extend({
  camera: ["granted", { option: true, scope: "worker" }],
  device: [{}, { option: true }],

  phone: [
    async ({ camera }, provide) => {
      const phone = await startPhoneBrowser(camera);
      await provide(phone);
      await phone.stop();
    },
    { scope: "worker" },
  ],

  async showDesk({ phone }, provide) {
    await provide((name) => phone.showCamera(deskFile(`${name}.jpg`)));
  },

  async artist({ phone, device, showDesk }, provide) {
    showDesk("tilt-20");
    const context = await phone.browser.newContext({ ...PHONE, locale: "en-GB", ...device });
    context.setDefaultTimeout(20_000);
    const faults = [];
    context.on("weberror", (thrown) => faults.push(thrown.error().stack));
    context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== "data:" && origin !== new URL(phone.url).origin) faults.push(`Request to ${request.url()}`);
    });

    const artist = new Artist(context, phone.url);
    await artist.launch();
    await provide(artist);
    await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
