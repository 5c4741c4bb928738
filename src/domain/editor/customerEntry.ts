import type { BookingValues } from './values';
import { customersSharingPhone, searchCustomers } from '../customers/search';
import type { Customer } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { cleanPhone, looksLikePhone, phoneKey } from '../values/phone';
import { plainDigits } from '../values/text';

type NewCustomer = BookingValues['newCustomer'];

// Five digits or more, so that a name such as "Flat 12" stays a name.
const PHONE_IN_TEXT = /\(?\+?(?:\d[\s().-]*){5,}/;

const INDIAN_MOBILE = /(?:\+91[\s-]*|\b(?:(?:00)?91|0)[\s-]*|\b)[6-9]\d{4}[\s-]?\d{5}\b/;
const FOREIGN_CODE = /^\(?(?:\+|00)(?!91)/;
const MOBILE_DIGITS = 10;

/** In "Ravi 2 90000 11111" the digits run together, but the 2 belongs to the name. */
function phoneWithin(text: string): string | undefined {
  const run = PHONE_IN_TEXT.exec(text)?.[0];
  if (!run || FOREIGN_CODE.test(run)) return run;
  const tooLong = phoneKey(cleanPhone(run)).length > MOBILE_DIGITS;
  return (tooLong && INDIAN_MOBILE.exec(run)?.[0]) || run;
}

/** Reads "Asha", "90000 54321" or "Asha 90000 54321" as a new customer's fields. */
export function splitNameAndPhone(typed: string): NewCustomer {
  const plain = plainDigits(typed);
  if (looksLikePhone(plain)) return { name: '', phone: plain };
  const phone = phoneWithin(plain);
  if (!phone) return { name: typed.trim(), phone: '' };
  const name = plain
    .replace(phone, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,:-]+|[\s,:-]+$/g, '');
  return { name, phone: phone.replace(/[\s.(-]+$/, '') };
}

/** Who already has the phone of the customer that this booking would add. */
export function customersSharingNewPhone(values: BookingValues, shop: Shop): Customer[] {
  if (findRecord(shop, 'customers', values.customerId)) return [];
  return customersSharingPhone(shop, values.newCustomerId, [values.newCustomer.phone]);
}

/**
 * The new-customer fields after the search text changes. They follow it until the user has typed in
 * them, and they open by themselves when nobody matches.
 */
export function afterCustomerQuery(
  before: Pick<BookingValues, 'customerQuery' | 'newCustomer'>,
  query: string,
  shop: Shop,
): Pick<BookingValues, 'addingCustomer' | 'newCustomer'> {
  const { name, phone } = before.newCustomer;
  const was = splitNameAndPhone(before.customerQuery);
  const now = splitNameAndPhone(query);
  const typedByHand = name !== was.name || phone !== was.phone;
  return {
    newCustomer: {
      name: name === was.name ? now.name : name,
      phone: phone === was.phone ? now.phone : phone,
    },
    addingCustomer:
      typedByHand || (query.trim() !== '' && searchCustomers(shop, query).length === 0),
  };
}
