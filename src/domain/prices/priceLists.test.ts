import { SmallShop } from 'testing/smallShop';

import { ownEntries, savePriceEntry } from './priceLists';
import { ONE_OFF_PACKAGE } from '../editor/oneOff';

test('a package that is switched off and edited at once keeps both changes', () => {
  const small = new SmallShop();
  const opened = small.shop.stitchingPackages[0]!;
  small.apply(savePriceEntry('stitchingPackages', opened, { active: false }));
  small.apply(savePriceEntry('stitchingPackages', { ...opened, price: 500 }, { price: 500 }));
  expect(small.shop.stitchingPackages[0]).toEqual({ ...opened, active: false, price: 500 });
});

test('the package of one-off jobs is not among the entries that the shop can change', () => {
  const { shop } = new SmallShop();
  const withOneOff = { ...shop, stitchingPackages: [ONE_OFF_PACKAGE, ...shop.stitchingPackages] };
  expect(ownEntries(withOneOff, 'stitchingPackages')).toEqual(shop.stitchingPackages);
});
