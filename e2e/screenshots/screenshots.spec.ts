import { LANGUAGES } from '../../src/lib/text/localizedText';
import { SCENES, VIEWPORTS } from '../scenes/allScenes';
import { openScene, resizeScene } from '../scenes/scene';
import { test } from '../support/fixtures';

test.use({ deviceScaleFactor: 1.5 });

for (const theme of ['light', 'dark', 'sunlight'] as const) {
  for (const language of LANGUAGES) {
    for (const scene of SCENES) {
      test(`${theme}-${language} ${scene.name}`, async ({ page }) => {
        await openScene(page, scene, { theme, language });
        for (const viewport of VIEWPORTS) {
          await resizeScene(page, viewport);
          await page.screenshot({
            path: `build/screenshots/${theme}-${language}-${viewport.width}/${scene.name}.png`,
          });
        }
      });
    }
  }
}
