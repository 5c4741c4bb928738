import { mergeInto, positionIn } from '../arrays/sorted';
import { liveIndex } from '../indexes/liveIndex';
import type { Customer } from '../schema/records';
import { phoneListing } from '../values/phone';
import { searchKey, type SearchKey } from '../values/searchKey';
import type { Term } from '../values/searchTerms';
import { withNumbersByValue } from '../values/text';

/** A customer, with the keys that searches compare. */
export interface Listing {
  id: string;
  customer: Customer;
  name: SearchKey;
  phones: string;
  order: string;
}

function listingOf(customer: Customer): Listing {
  const { id, name, phone, altPhone } = customer;
  const key = searchKey(name);
  return {
    id,
    customer,
    name: key,
    phones: phoneListing(phone) + (altPhone ? phoneListing(altPhone) : ''),
    order: `${withNumbersByValue(key.spaced)}\n${id}`,
  };
}

function byName(left: Listing, right: Listing): number {
  return left.order < right.order ? -1 : 1;
}

/** Every customer in order of name. Arrivals are sorted and merged in together. */
export const DIRECTORY = liveIndex<Customer, { listings: Listing[]; arrivals: Listing[] }>({
  create: () => ({ listings: [], arrivals: [] }),
  add: ({ arrivals }, customer) => arrivals.push(listingOf(customer)),
  settle: ({ listings, arrivals }) => mergeInto(listings, arrivals.splice(0).sort(byName), byName),
  remove: ({ listings }, customer) => {
    const { order } = listingOf(customer);
    listings.splice(
      positionIn(listings, (listing) => listing.order < order),
      1,
    );
  },
});

/** Tests listings for one term, in the name or either phone. */
export function answering({ inText, inPhones }: Term): (listing: Listing) => boolean {
  if (!inPhones) return (listing) => inText(listing.name);
  return (listing) => inPhones(listing.phones) || inText(listing.name);
}
