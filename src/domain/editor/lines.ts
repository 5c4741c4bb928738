import type { z } from 'zod';

import { typedAgreedPrice, typedQuantity } from './fields';
import { packageObstacle } from './offers';
import { isOneOff } from './oneOff';
import type { ItemValues, ServiceValues } from './values';
import type { PricedWork } from '../money/bill';
import type { Booking, BookingItem } from '../schema/records';
import { findRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';

// What one line of the editor costs. A typed price holds whatever else changes. Otherwise a saved
// line keeps its price until it takes another package or garment, or more pieces.

interface Offer {
  name: string;
  price: number;
}

export interface PricedLine extends PricedWork {
  agreed?: true;
  /** The saved price, when this line has just been given the list's. */
  priceWas?: number;
}

export interface LineProblem {
  field: keyof ItemValues | keyof ServiceValues;
  problem: string;
}

export type LineReading = PricedLine | LineProblem;

export function isPriced(reading: LineReading): reading is PricedLine {
  return 'price' in reading;
}

function problemAt(field: LineProblem['field'], error: z.ZodError): LineProblem {
  return { field, problem: error.issues[0]?.message ?? error.message };
}

type Counted = Pick<PricedLine, 'id' | 'quantity'>;

/** `held` is how many pieces the saved price still covers. */
function listPriced(
  { id, quantity }: Counted,
  offer: Offer,
  saved?: Offer & { held: number },
): PricedLine {
  const { name, price } = saved && quantity <= saved.held ? saved : offer;
  return { id, quantity, name, price, priceWas: saved?.price === price ? undefined : saved?.price };
}

function agreedPriced(line: Counted, name: string, typedPrice: string): LineReading {
  const price = typedAgreedPrice.safeParse(typedPrice);
  if (!price.success) return problemAt('agreedPrice', price.error);
  return { ...line, name, price: price.data, agreed: true };
}

function counted(line: ItemValues | ServiceValues, given = 0): Counted | LineProblem {
  const quantity = typedQuantity.safeParse(line.quantity);
  if (!quantity.success) return problemAt('quantity', quantity.error);
  return quantity.data < given
    ? { field: 'quantity', problem: `Quantity cannot be less than the ${given} already given` }
    : { id: line.id, quantity: quantity.data };
}

export function savedItem(
  { id }: { id: string },
  booking: Booking | undefined,
): BookingItem | undefined {
  return booking?.items.find((item) => item.id === id);
}

function chosenOffer(
  line: ItemValues,
  shop: Shop,
  saved: BookingItem | undefined,
): Offer | LineProblem {
  const garment = findRecord(shop, 'garmentTypes', line.garmentTypeId);
  if (!garment) return { field: 'garmentTypeId', problem: 'Choose a garment type' };
  if (!garment.active && saved?.garmentTypeId !== garment.id) {
    return { field: 'garmentTypeId', problem: `${garment.name} is inactive. Choose another type` };
  }
  if (isOneOff(line)) return { name: line.work.trim(), price: 0 };
  const offer = findRecord(shop, 'stitchingPackages', line.packageId);
  if (!offer) return { field: 'packageId', problem: 'Choose a package' };
  const obstacle = packageObstacle(offer, garment.id, saved);
  if (!obstacle) return offer;
  const problem =
    obstacle === 'inactive'
      ? `${offer.name} is inactive. Choose another package`
      : `${offer.name} is not for ${garment.name}. Choose another`;
  return { field: 'packageId', problem };
}

export function readItem(line: ItemValues, shop: Shop, booking: Booking | undefined): LineReading {
  const saved = savedItem(line, booking);
  const offer = chosenOffer(line, shop, saved);
  if ('problem' in offer) return offer;
  const pieces = counted(line, saved?.given);
  if ('problem' in pieces) return pieces;
  if (isOneOff(line)) return agreedPriced(pieces, offer.name, line.agreedPrice);

  const before = saved?.packageId === line.packageId ? saved : undefined;
  const name = before?.packageName ?? offer.name;
  if (line.agreedPrice.trim() !== '') return agreedPriced(pieces, name, line.agreedPrice);
  if (!before) return listPriced(pieces, offer);
  const holds = before.garmentTypeId === line.garmentTypeId && !before.priceAgreed;
  const held = holds ? before.quantity : 0;
  return listPriced(pieces, offer, { name, price: before.packagePrice, held });
}

export function readService(
  line: ServiceValues,
  shop: Shop,
  booking: Booking | undefined,
): LineReading {
  const saved = booking?.services.find(({ id }) => id === line.id);
  const offer = findRecord(shop, 'extraServices', line.serviceId);
  if (!offer) return { field: 'serviceId', problem: 'This service has been deleted. Remove it' };
  if (!offer.active && !saved) {
    return { field: 'serviceId', problem: `${offer.name} is inactive. Remove it` };
  }
  const pieces = counted(line);
  if ('problem' in pieces) return pieces;
  return listPriced(pieces, offer, saved && { ...saved, held: saved.quantity });
}
