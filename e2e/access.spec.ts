import { generateShop } from 'testing/generateShop';
import { TODAY } from 'testing/smallShop';

import { expect, test } from './app';
import { enlargeText, layoutFaults, seriousAxeFindings } from './audit';
import { takeTour, TOURS } from './tour';

const LONG_NAME =
  'Venkatanarasimharajuvaripeta Lakshminarayana Subrahmanyam Chakravarthy Iyengar J';

function shopWithLongNames() {
  const shop = generateShop(40, 4, TODAY);
  const renamed = <Entry>(list: readonly Entry[], which: (position: number) => boolean) =>
    list.map((entry, position) => (which(position) ? { ...entry, name: LONG_NAME } : entry));
  return {
    ...shop,
    settings: { ...shop.settings, shopName: LONG_NAME },
    customers: renamed(shop.customers, (position) => position % 2 === 0),
    garmentTypes: renamed(shop.garmentTypes, (position) => position === 2),
    stitchingPackages: renamed(shop.stitchingPackages, (position) => position === 1),
    extraServices: renamed(shop.extraServices, (position) => position === 1),
    products: renamed(shop.products, () => true).map((product) => ({
      ...product,
      reorderLevel: 1_000,
    })),
  };
}

const SMALLEST_TEXT = 12;

for (const tour of TOURS) {
  test(`${tour.name}: axe finds nothing serious`, async ({ app, page }) => {
    const findings: string[] = [];
    await takeTour(app, tour, generateShop(40, 4, TODAY), async (name) => {
      await app.settle();
      findings.push(...(await seriousAxeFindings(page)).map((finding) => `${name}: ${finding}`));
    });
    expect(findings).toEqual([]);
  });

  // What holds in the narrowest window with the largest text holds in those between.
  for (const { width, height, text } of [
    { width: 320, height: 568, text: 1.5 },
    { width: 820, height: 1180, text: 1 },
  ]) {
    test(`${tour.name}: long names fit ${width} wide with text at ${text * 100}%`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width, height });
      await enlargeText(page, text);
      await app.restart();
      const faults: string[] = [];
      await takeTour(app, tour, shopWithLongNames(), async (name) => {
        await app.settle();
        const found = await layoutFaults(page, SMALLEST_TEXT * text);
        faults.push(...found.map((fault) => `${name}: ${fault}`));
        await page.screenshot({ path: `dist/screenshots/${width}-${text * 100}/${name}.png` });
      });
      expect(faults).toEqual([]);
    });
  }
}

test('the audit notices text that stayed small, and a button clipped below', async ({
  app,
  page,
}) => {
  expect(await layoutFaults(page, SMALLEST_TEXT)).toEqual([]);
  expect(await layoutFaults(page, SMALLEST_TEXT * 1.5)).toContain('Text of only 12px: New booking');

  await app.button('New booking').evaluate(({ parentElement }) => {
    Object.assign(parentElement!.style, { height: '120px', overflow: 'hidden' });
  });
  expect(await layoutFaults(page, SMALLEST_TEXT)).toContain('Clipped above or below: New booking');
});
