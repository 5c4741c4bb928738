import { listFigures, measure } from 'testing/measuring';
import { SmallShop } from 'testing/smallShop';

import { withStandIns } from './standIns';
import { ONE_OFF_PACKAGE } from '../editor/oneOff';
import { withNewField } from '../measurements/fields';
import { forNewWork } from '../measurements/sets';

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

test('a lost garment type gets its fields back from its figures, so no new field renames them', () => {
  const small = new SmallShop();
  measure(small, { Length: '29', Neck: '15' });
  measure(small, { Chest: '40' }, { wearer: 'Ravi' });
  const { garmentTypes, measurementSets } = withStandIns(
    { ...small.shop, garmentTypes: [] },
    `${small.today}T06:30:00.000Z`,
  );
  const standIn = garmentTypes.find(({ id }) => id === small.shirt)!;
  const type = { ...standIn, measurementFields: withNewField(standIn.measurementFields ?? []) };
  expect(measurementSets.map((set) => listFigures(forNewWork(set, type)!))).toEqual([
    'Length 29 · Neck 15',
    'Chest 40',
  ]);
});
