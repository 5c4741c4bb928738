import { saveBooking } from '@/domain/editor/save';
import { deleteRecord } from '@/domain/shop/deletion';
import { SmallShop } from 'testing/smallShop';
import { settle, TestDevice } from 'testing/testDevice';

async function openShop() {
  const small = new SmallShop();
  const opened = small.reopen(small.book().id);
  const device = new TestDevice();
  const stores = await device.launch();
  await stores.wholeShop.replaceWith(small.shop);
  async function afterKill() {
    await settle();
    return (await device.launch()).draft.getState().drafts;
  }
  return { small, opened, device, afterKill, ...stores };
}

test('several drafts come back after a kill, each as it last was', async () => {
  const { small, opened, draft, afterKill } = await openShop();
  const first = small.form();
  const drafts = [
    { values: { ...first, discount: '60', method: 'UPI' } },
    { values: small.form({ items: [small.item({ agreedPrice: '350' })] }) },
    { values: { ...opened, notes: 'Half' }, opened },
  ];
  [{ values: first }, ...drafts.slice(1), drafts[0]!].forEach(draft.keep);
  expect(await afterKill()).toEqual(drafts);
});

test('a draft does not come back once it has been saved, or its booking deleted', async () => {
  const { small, opened, draft, shop, afterKill } = await openShop();
  const [fresh, edit] = [small.form(), { ...opened, notes: 'Half' }];
  await shop.apply(saveBooking(fresh));
  await shop.apply(saveBooking(edit, opened));
  draft.keep({ values: fresh });
  draft.keep({ values: edit, opened });
  expect(await afterKill()).toEqual([]);

  draft.clear();
  draft.keep({ values: { ...opened, notes: 'Other' }, opened });
  await shop.apply(deleteRecord('bookings', opened.id));
  expect(draft.getState().drafts).toEqual([]);
});

test('a draft that lacks newer fields opens, and a broken one costs no other', async () => {
  const { small, draft, afterKill } = await openShop();
  const { discount, method, stage, ...older } = small.form({ notes: 'Half' });
  const items = older.items.map((item) => ({ ...item, tailor: undefined }));
  draft.keep({ values: { id: 'broken' } as never });
  draft.keep({ values: { ...older, items } as never });
  expect(await afterKill()).toEqual([{ values: { ...older, discount, method, stage } }]);
});

test('drafts go with an import, even if the app is killed right after the commit', async () => {
  const { small, device, draft, wholeShop, afterKill } = await openShop();
  draft.keep({ values: small.form() });
  jest.spyOn(device.store, 'remove').mockRejectedValue(new Error('Killed'));
  await wholeShop.replaceWith(small.shop);
  expect(draft.getState().drafts).toEqual([]);
  expect(await afterKill()).toEqual([]);
});
