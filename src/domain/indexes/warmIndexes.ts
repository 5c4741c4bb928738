import { BOOKINGS_BY_CUSTOMER } from '../bookings/ofCustomer';
import { DIRECTORY } from '../customers/search';
import { WHOLE_REGISTER } from '../garments/register';
import { ALL_CHOICES } from '../garments/suggestions';
import { ID_INDEXES } from '../shop/lookup';
import type { Shop } from '../shop/shop';

/** Builds a little more of the indexes, the soonest needed first. True when they are all whole. */
export function warmIndexes({ customers, bookings }: Shop): boolean {
  return (
    ID_INDEXES.customers.warm(customers) &&
    ID_INDEXES.bookings.warm(bookings) &&
    DIRECTORY.warm(customers) &&
    BOOKINGS_BY_CUSTOMER.warm(bookings) &&
    ALL_CHOICES.warm(bookings) &&
    WHOLE_REGISTER.warm(bookings)
  );
}
