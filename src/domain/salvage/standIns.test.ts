import { SmallShop } from 'testing/smallShop';

import { withStandIns } from './standIns';
import { ONE_OFF_PACKAGE } from '../editor/oneOff';

test('a lost one-off package comes back as itself, and any other as a stand-in', () => {
  const small = new SmallShop();
  const booking = small.book();
  const item = booking.items[0]!;
  const bookings = [{ ...booking, items: [{ ...item, packageId: ONE_OFF_PACKAGE.id }, item] }];
  const lost = { ...small.shop, bookings, stitchingPackages: [] };
  expect(withStandIns(lost, booking.createdAt).stitchingPackages).toEqual([
    ONE_OFF_PACKAGE,
    { id: item.packageId, name: 'Lost package 1', price: 0, active: false },
  ]);
});
