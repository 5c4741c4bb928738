import { saveBooking } from '@/domain/editor/save';
import { advanceBooking } from '@/domain/flow/moves';
import { SmallShop } from 'testing/smallShop';
import { settle, TestDevice } from 'testing/testDevice';

async function openShop() {
  const small = new SmallShop();
  const device = new TestDevice();
  const stores = await device.launch();
  await stores.wholeShop.replaceWith(small.shop);
  await settle();
  return { small, device, ...stores };
}

test.each([1, 2])(
  'when write %i of a save fails, nothing changes, no number is used and the queue goes on',
  async (nth) => {
    const { small, device, shop } = await openShop();
    const form = small.form();
    device.store.failWrite(nth);
    await expect(shop.apply(saveBooking(form))).rejects.toThrow(
      'Could not save — storage full or unavailable',
    );
    expect(shop.getState().shop).toBe(small.shop);
    expect((await device.launch()).shop.getState().shop).toEqual(small.shop);
    await shop.apply(saveBooking(form));
    expect(shop.getState().shop.bookings).toMatchObject([{ number: 1 }]);
  },
);

test('changes made at once each see the one before', async () => {
  const { small, shop } = await openShop();
  const [first, second] = [small.form({ amount: '300' }), small.form()];
  const changes = [
    saveBooking(first),
    saveBooking(first),
    saveBooking(second),
    advanceBooking(first.id, 'Booked'),
    advanceBooking(first.id, 'Booked'),
  ];
  await Promise.all(changes.map((change) => shop.apply(change)));
  expect(shop.getState().shop.bookings).toMatchObject([
    { number: 1, status: 'InProgress', payments: { length: 1 } },
    { number: 2 },
  ]);
});

test('onSaved follows the new records with no gap, and is not called for a failed save', async () => {
  const { small, device, shop } = await openShop();
  const events: string[] = [];
  shop.subscribe(() => {
    events.push('shown');
    queueMicrotask(() => events.push('drawn'));
  });
  const save = () => shop.apply(saveBooking(small.form()), () => events.push('saved'));
  device.store.failWrite();
  await expect(save()).rejects.toThrow('Could not save');
  await save();
  expect(events).toEqual(['shown', 'saved', 'drawn']);
});
