import { SCENES, VIEWPORTS } from './scenes/allScenes';
import { openScene, resizeScene } from './scenes/scene';
import { findLayoutDefects } from './support/findLayoutDefects';
import { expect, test } from './support/fixtures';

// Greek has the longer strings.
for (const scene of SCENES) {
  test(`${scene.name} has no layout defect`, async ({ page }) => {
    await openScene(page, scene, { language: 'el' });

    for (const viewport of VIEWPORTS) {
      await resizeScene(page, viewport);
      // The seven columns of the week table cannot each be 48 wide on a 320 screen.
      const minTargetSize = scene.name.startsWith('week') && viewport.width === 320 ? 44 : 48;
      expect
        .soft(await page.evaluate(findLayoutDefects, minTargetSize), `width ${viewport.width}`)
        .toEqual([]);
    }
  });
}
