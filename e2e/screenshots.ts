import { generateShop } from 'testing/generateShop';
import { TODAY } from 'testing/smallShop';

import { test } from './app';
import { tourBusyShop, tourEmptyShop, type Stop } from './tour';

const IN_README = ['home', 'editor', 'booking', 'ready'];

// The README's pictures go to docs/screenshots, and all the others to dist/screenshots.
test('screenshots', async ({ app, page }) => {
  const stop: Stop = async (name) => {
    await page.mouse.move(0, 0);
    // Past any toast, and then past the ripple of the last tap.
    await page.clock.runFor(6_000);
    await page.waitForTimeout(300);
    await page.screenshot({
      path: `${IN_README.includes(name) ? 'docs' : 'dist'}/screenshots/${name}.png`,
    });
  };
  test.slow();
  await tourEmptyShop(app, stop);
  await tourBusyShop(app, stop, generateShop(200, 4, TODAY));
});
