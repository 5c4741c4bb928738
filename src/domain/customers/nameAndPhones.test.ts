import * as fc from 'fast-check';

import { SmallShop } from 'testing/smallShop';

import { splitNameAndPhones } from './nameAndPhones';
import { afterCustomerQuery, customerOffers } from '../editor/customerEntry';
import { cleanPhone, phonesIn, withPhonesApart } from '../values/phone';

test.each([
  ['Leela', 'Leela', '', ''],
  ['+91 98111-22333', '', '+91 98111-22333', ''],
  ['Leela Nair 98111 22333', 'Leela Nair', '98111 22333', ''],
  ['9811122333 - Leela', 'Leela', '9811122333', ''],
  ['Leela (9811122333)', 'Leela', '(9811122333)', ''],
  ['Leela Mob: 98111.22333', 'Leela', '98111.22333', ''],
  ['सुनीता ९८१११२२३३३', 'सुनीता', '9811122333', ''],
  ['Flat 12', 'Flat 12', '', ''],
  ['Ravi 2 9000011111', 'Ravi 2', '9000011111', ''],
  ['Ravi 2, 9000011111', 'Ravi 2', '9000011111', ''],
  ['Flat 12 090000 11111', 'Flat 12', '090000 11111', ''],
  ['Ravi +91 90000-11111 2', 'Ravi 2', '+91 90000-11111', ''],
  ['9000011111 2nd floor', '2nd floor', '9000011111', ''],
  ['Ravi (+91) 90000 11111', 'Ravi', '(+91) 90000 11111', ''],
  ['Ravi +44 7911123456', 'Ravi', '+44 7911123456', ''],
  ['Asha Rao, 9000054321', 'Asha Rao', '9000054321', ''],
  ['Kiran Shah 022/23456789', 'Kiran Shah', '022 23456789', ''],
  ['Meena Shah 90000 33333 / 90000 44444', 'Meena Shah', '90000 33333', '90000 44444'],
  ['Meena 90000 33333 90000 44444', 'Meena', '90000 33333', '90000 44444'],
  ['Meena 9000033333 or 022-23456789', 'Meena', '9000033333', '022-23456789'],
  ['9000033333 Meena 9000044444', 'Meena', '9000033333', '9000044444'],
  ['Meena 23456789/90', 'Meena', '23456789', '90'],
  ['Meena 2345678, 2345679, 2345670', 'Meena', '2345678', '2345679 / 2345670'],
])('%j prefills a new customer', (typed, name, phone, altPhone) => {
  expect(splitNameAndPhones(typed)).toEqual({ name, phone, altPhone });
});

test.each([
  '+91 90000 54321',
  '0091 (90000) 54321',
  '022/23456789',
  '+91 22 2345 6789',
  '+49 30 1234 5678901',
  '971 50 123 4567',
  '1 917 555 0123',
  '123456789012345',
])('%j is one phone', (typed) => expect(phonesIn(typed)).toHaveLength(1));

test('two numbers are never joined, whatever stands between them', () => {
  const number = fc.constantFrom(
    ...['2345678', '23456789', '2345 6789', '022-23456789', '9000033333', '90000 44444'],
    ...['090000 44444', '+91 90000 55555', '+971 50 1234567'],
  );
  const between = fc.constantFrom(' ', '  ', '/', ' / ', ',', ', ', ';', ' - ', ' or ', '\n');
  fc.assert(
    fc.property(number, between, number, (first, gap, second) => {
      expect(phonesIn(first + gap + second).map(cleanPhone)).toEqual(
        [first, second].map(cleanPhone),
      );
    }),
    { seed: 3, numRuns: 1_500 },
  );
});

test('a second number becomes the alternate, unless that would replace one', () => {
  const phone = '2345678 2345679';
  expect(withPhonesApart({ phone, altPhone: '' })).toEqual({
    phone: '2345678',
    altPhone: '2345679',
  });
  expect(withPhonesApart({ phone, altPhone: '9000011111' }).phone).toBe(phone);
});

test('a pasted page of numbers is left whole, for its field to refuse', () => {
  expect(phonesIn('90000 33333 '.repeat(2_000))).toHaveLength(1);
});

test('no invisible character stays in a phone', () => {
  const unseen = [0xad, 0x34f, 0x61c, 0x180e, 0x200b, 0x2064, 0x3164, 0xfe0f, 0xe0001, 0x7f, 0xa0];
  expect(cleanPhone(`90000${String.fromCodePoint(...unseen)}54321`)).toBe('9000054321');
});

describe("the editor's customer search", () => {
  const small = new SmallShop();
  small.addCustomer('Meena Shah', '9000033333');
  small.addCustomer('Mina Das', '9000044444');
  const after = (customerQuery: string, name: string, phone: string, query: string) =>
    afterCustomerQuery(
      { customerQuery, newCustomer: { name, phone, altPhone: '' } },
      query,
      small.shop,
    );

  test('opens the new-customer fields only while nobody matches', () => {
    expect(after('', '', '', 'Leela').addingCustomer).toBe(true);
    expect(after('Meenx', 'Meenx', '9811122333', 'Meen').addingCustomer).toBe(false);
  });

  test('keeps what was typed into them while the search is corrected', () => {
    expect(after('981112233', 'Leela', '981112233', '9811122334').newCustomer).toMatchObject({
      name: 'Leela',
      phone: '9811122334',
    });
    expect(after('Ravi', 'Ravi', '9811122333', 'Kavi').newCustomer.phone).toBe('9811122333');
  });

  test.each(['', 'Zoya'])("drops one person's phone when the search becomes %j", (query) => {
    expect(after('Ravi', 'Ravi', '9811122333', query).newCustomer).toMatchObject({
      name: query,
      phone: '',
    });
  });

  test('offers similar names after the exact ones', () => {
    expect(customerOffers(small.shop, 'Mina').offers).toMatchObject([
      { customer: { name: 'Mina Das' }, similar: false },
      { customer: { name: 'Meena Shah' }, similar: true },
    ]);
  });
});
