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

interface Directory {
  listings: Listing[];
  /** Those that have yet to be merged in, by their `order`. */
  arrivals: Map<string, Listing>;
}

/** Every customer in order of name. */
export const DIRECTORY = liveIndex<Customer, Directory>({
  create: () => ({ listings: [], arrivals: new Map() }),
  add: ({ arrivals }, customer) => {
    const listing = listingOf(customer);
    arrivals.set(listing.order, listing);
  },
  settle: ({ listings, arrivals }) => {
    // Without a JIT, sorting bare texts is several times quicker than calling a comparison.
    const inOrder = [...arrivals.keys()].sort().map((order) => arrivals.get(order) as Listing);
    mergeInto(listings, inOrder, byName);
    arrivals.clear();
  },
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
