import { bookingsOfCustomer } from '../bookings/ofCustomer';
import type { Collection, Shop } from '../shop/shop';

/** Whether any other record refers to this one, which then cannot be deleted. */
export function isInUse(shop: Shop, collection: Collection, id: string): boolean {
  switch (collection) {
    case 'customers':
      return bookingsOfCustomer(shop, id).length > 0;
    case 'garmentTypes':
      return (
        shop.stitchingPackages.some((offer) => offer.garmentTypeId === id) ||
        shop.bookings.some(({ items }) => items.some((item) => item.garmentTypeId === id))
      );
    case 'stitchingPackages':
      return shop.bookings.some(({ items }) => items.some((item) => item.packageId === id));
    case 'extraServices':
      return shop.bookings.some(({ services }) => services.some((line) => line.serviceId === id));
    case 'products':
      return shop.stockEntries.some((entry) => entry.productId === id);
    case 'bookings':
    case 'stockEntries':
      return false;
  }
}
