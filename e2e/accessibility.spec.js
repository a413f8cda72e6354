import { AxeBuilder } from "@axe-core/playwright";

import { listScreens, showScreen } from "./support/catalogue";
import { expect, test } from "./support/fixtures";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

for (const screen of listScreens()) {
  test(`${screen.id} has no accessibility violation`, async ({ app, page }) => {
    await showScreen(app, screen);

    // Legacy mode saves opening a second page, which only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      .analyze();

    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
  });
}
