import { generateShop } from 'testing/generateShop';
import { TODAY } from 'testing/smallShop';

import { expect, test } from './app';
import { enlargeText, layoutFaults, seriousAxeFindings } from './audit';
import { tourBusyShop, tourEmptyShop, type Stop } from './tour';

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
    garmentTypes: renamed(shop.garmentTypes, (position) => position === 1),
    stitchingPackages: renamed(shop.stitchingPackages, (position) => position === 1),
    extraServices: renamed(shop.extraServices, (position) => position === 1),
    products: renamed(shop.products, () => true).map((product) => ({
      ...product,
      reorderLevel: 1_000,
    })),
  };
}

test('axe finds nothing serious on any screen', async ({ app, page }) => {
  test.slow();
  const findings: string[] = [];
  const stop: Stop = async (name) => {
    // A toast that is still fading in would be measured half transparent.
    await page.clock.runFor(1_000);
    findings.push(...(await seriousAxeFindings(page)).map((finding) => `${name}: ${finding}`));
  };
  await tourEmptyShop(app, stop);
  await tourBusyShop(app, stop, generateShop(40, 4, TODAY));
  expect(findings).toEqual([]);
});

for (const { width, height, text } of [
  { width: 320, height: 568, text: 1 },
  { width: 320, height: 568, text: 1.5 },
  { width: 820, height: 1180, text: 1 },
]) {
  test(`every screen holds 80-character names at ${width} wide with text at ${text * 100}%`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    page.on('load', () => void enlargeText(page, text));
    const faults: string[] = [];
    const stop: Stop = async (name) => {
      await page.clock.runFor(6_000);
      faults.push(...(await layoutFaults(page)).map((fault) => `${name}: ${fault}`));
      await page.screenshot({ path: `dist/screenshots/${width}-${text * 100}/${name}.png` });
    };
    await app.restart();
    await tourEmptyShop(app, stop);
    await tourBusyShop(app, stop, shopWithLongNames());
    expect(faults).toEqual([]);
  });
}
