import { test as base, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";

export { expect };

export const test = base.extend({
  language: ["en", { option: true }],
  theme: ["light", { option: true }],
  textScale: [1, { option: true }],

  /** Also fails the test when the app throws an uncaught error. */
  async app({ page, request, language, theme, textScale }, use) {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack ?? error.message));
    const app = new AppDriver(page, request, language);
    await app.prepare({ theme, textScale });
    await use(app);
    expect(uncaughtErrors).toEqual([]);
  },
});
