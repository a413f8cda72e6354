import { listScreens, showScreen } from "./support/catalogue";
import { test } from "./support/fixtures";

const languages = (process.env.LANGUAGES ?? "ko,en").split(",");
const themes = (process.env.THEMES ?? "light,dark").split(",");
const textScale = Number(process.env.TEXT_SCALE ?? 1);

for (const language of languages) {
  for (const theme of themes) {
    test.describe(`${language} ${theme}`, () => {
      test.use({ language, theme, textScale });

      for (const screen of listScreens()) {
        test(screen.id, async ({ app, page, viewport }) => {
          await showScreen(app, screen);

          const variant = `${language}-${theme}-${viewport.width}-${textScale}x`;
          await page.screenshot({ path: `screenshots/${variant}/${screen.id}.png` });
        });
      }
    });
  }
}
