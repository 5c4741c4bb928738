import { measure } from 'testing/measuring';
import { SmallShop } from 'testing/smallShop';

import { isInUse } from './usage';
import { deleteRecord } from '../shop/deletion';

test('a garment type is in use until its last booking and set have gone', () => {
  const small = new SmallShop();
  const kurta = small.shop.garmentTypes[2]!.id;
  const packageId = small.addPrice('stitchingPackages', 'Any garment', 50_000);
  const line = () => small.item({ garmentTypeId: kurta, packageId });
  const isUsed = () => isInUse(small.shop, 'garmentTypes', kurta);
  expect(isUsed()).toBe(false);

  const [first, second] = [
    small.book({ items: [line(), line()] }),
    small.book({ items: [line()] }),
  ];
  small.apply(deleteRecord('bookings', first.id));
  expect(isUsed()).toBe(true);
  small.save({ ...small.reopen(second.id), items: [small.item()] });
  expect(isUsed()).toBe(false);

  const set = measure(small, { Chest: '40' }, { garmentTypeId: kurta });
  expect(isUsed()).toBe(true);
  small.apply(deleteRecord('measurementSets', set));
  expect(isUsed()).toBe(false);
});

test('asking again reads no booking', () => {
  const small = new SmallShop();
  const booking = small.book();
  const items = jest.fn(() => booking.items);
  const watched = Object.defineProperty({ ...booking }, 'items', { get: items });
  const shop = { ...small.shop, bookings: [watched] };
  isInUse(shop, 'extraServices', small.buttons);
  items.mockClear();
  expect(isInUse(shop, 'garmentTypes', shop.garmentTypes[2]!.id)).toBe(false);
  expect(items).not.toHaveBeenCalled();
});
