import * as fc from 'fast-check';

import { SmallShop } from 'testing/smallShop';

import { searchCustomers } from './search';
import { similarCustomers } from './similar';
import { inNameOrder } from '../arrays/sorted';
import { compareText, joinPresent, sortKey, unisolated } from '../values/text';

function shopOf(...names: string[]) {
  const small = new SmallShop();
  names.forEach((name) => small.addCustomer(name, '7000000000'));
  return small.shop;
}
const namesOf = (customers: { name: string }[]) => customers.map(({ name }) => name);

test.each([
  ['Dsouza', "Maria D'Souza"],
  ["d'souza", 'Maria Dsouza'],
  ['ramkumar', 'Ram Kumar'],
  ['ram kumar', 'Ramkumar'],
  ['ak sharma', 'A. K. Sharma'],
  ['जरीना', 'ज़रीना'],
  ['\u095bरीना', 'जरीना'],
  ['चंद्र', 'चन्द्रा'],
  ['चाँद', 'चांद'],
  ['अंबा', 'अम्बा'],
  ['ਜਰੀਨਾ', 'ਜ਼ਰੀਨਾ'],
  ['രാജന്\u200d', 'രാജൻ'],
  ['علي', 'عَلی'],
  ['كاشف', 'کاشف'],
  ['امنه', 'آمنہ'],
])('%s finds %s', (query, name) => {
  expect(namesOf(searchCustomers(shopOf(name), query))).toEqual([name]);
});

test('a word does not run from the middle of one name into the next', () => {
  expect(searchCustomers(shopOf(), 'shar')).toEqual([]);
});

test.each([
  ['0098', ['Ends so']],
  ['098', ['Ends so']],
  ['098123', ['Starts so']],
  ['022', ['Landline']],
  ['90000.54321', ['Asha Rao']],
  ['Asha Rao, 9000054321', ['Asha Rao']],
  ['asha +91 90000 54321', ['Asha Rao']],
])('%j finds %j', (query, names) => {
  const small = new SmallShop();
  small.addCustomer('Starts so', '9812345678');
  small.addCustomer('Ends so', '7123450098');
  small.addCustomer('Landline', '02223456789');
  expect(namesOf(searchCustomers(small.shop, query))).toEqual(names);
});

describe('similar names', () => {
  const shop = shopOf(
    ...['Seetha', 'Meena Shah', 'सुनीता', 'Lakshmi', 'संजय सिंह', 'Mohammed', 'மீனா', 'زرینہ'],
    ...['Preeti', 'Mona', 'Sunil', 'Fatima'],
  );

  test.each([
    ['Sita', ['Seetha']],
    ['Mina', ['Meena Shah', 'மீனா']],
    ['Mina Sh', ['Meena Shah']],
    ['Sunita', ['सुनीता']],
    ['सीता', ['Seetha']],
    ['Laxmi', ['Lakshmi']],
    ['Sanjay Singh', ['संजय सिंह']],
    ['Muhammad', ['Mohammed']],
    ['Zarina', ['زرینہ']],
    ['فاطمہ', ['Fatima']],
    ['Prity', ['Preeti']],
    ['Seetha', []],
    ['Leela', []],
    ['Mina 4321', []],
  ])('%s is offered %j', (query, names) => {
    expect(namesOf(similarCustomers(shop, query))).toEqual(names);
  });
});

test('numbers in names sort by their value', () => {
  const names = ['Zip 2.25 inch', 'Zip 2.5 inch', 'Zip 6 inch', 'zip 8', 'Zip 10', 'Zip 22 inch'];
  expect(namesOf(inNameOrder(names.map((name) => ({ name })).reverse()))).toEqual(names);
});

test('customers stay in order of name as they come, change and go', () => {
  const { shop } = new SmallShop();
  const people = Array.from({ length: 300 }, (_, position) => ({
    ...shop.customers[0]!,
    id: String(position),
    name: `Flat ${(position * 37) % 250}`,
  }));
  fc.assert(
    fc.property(fc.shuffledSubarray(people), (customers) => {
      expect(namesOf(searchCustomers({ ...shop, customers }, ''))).toEqual(
        namesOf(customers).sort((left, right) => compareText(sortKey(left), sortKey(right))),
      );
    }),
    { seed: 2, numRuns: 40 },
  );
});

test('Urdu keeps to itself in a line, and Latin text is left as it is', () => {
  expect(joinPresent(['زرینہ', '#7'])).toBe('\u200e\u2068زرینہ\u2069 · #7');
  expect(unisolated(joinPresent(['زرینہ', '#7']))).toBe('زرینہ · #7');
  expect(joinPresent(['Asha', undefined, '2 pockets'])).toBe('Asha · 2 pockets');
});
