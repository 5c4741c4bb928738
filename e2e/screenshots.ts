import { generateShop } from 'testing/generateShop';
import { TODAY } from 'testing/smallShop';

import { test } from './app';
import { takeTour, TOURS } from './tour';

const IN_README = ['home', 'editor', 'booking', 'ready'];

// The README's pictures go to docs/screenshots, and all the others to dist/screenshots.
for (const tour of TOURS) {
  test(tour.name, async ({ app, page }) => {
    await takeTour(app, tour, generateShop(200, 4, TODAY), async (name) => {
      await page.mouse.move(0, 0);
      await app.settle();
      // Past any toast, and then past the ripple of the last tap.
      await page.clock.runFor(9_000);
      await page.waitForTimeout(300);
      await page.screenshot({
        path: `${IN_README.includes(name) ? 'docs' : 'dist'}/screenshots/${name}.png`,
      });
    });
  });
}
