import type { BookingValues } from './values';
import { customersSharingPhone, searchCustomers } from '../../customers/search';
import { findRecord } from '../../lookup';
import { looksLikePhone } from '../../phone';
import type { Customer } from '../../schema/records';
import type { Shop } from '../../shop';
import { plainDigits } from '../../text';

type NewCustomer = BookingValues['newCustomer'];

// Five digits or more, so that a name such as "Flat 12" stays a name.
const PHONE_IN_TEXT = /\(?\+?(?:\d[\s().-]*){5,}/;

/** Reads "Asha", "90000 54321" or "Asha 90000 54321" as a new customer's fields. */
export function splitNameAndPhone(typed: string): NewCustomer {
  const plain = plainDigits(typed);
  if (looksLikePhone(plain)) return { name: '', phone: plain };
  const phone = PHONE_IN_TEXT.exec(plain)?.[0];
  if (!phone) return { name: typed.trim(), phone: '' };
  const name = plain.replace(phone, ' ').replace(/^[\s,:-]+|[\s,:-]+$/g, '');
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
