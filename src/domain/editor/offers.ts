import { isOneOff } from './oneOff';
import { itemValues, serviceValues, type ItemValues, type ServiceValues } from './values';
import { rememberEach } from '../arrays/remember';
import type {
  Booking,
  BookingItem,
  ExtraService,
  GarmentType,
  StitchingPackage,
} from '../schema/records';
import type { Shop } from '../shop/shop';
import { fold } from '../values/text';

// Which of the shop's types, packages and services a line may take, and what choosing one does.

function fitsGarment(offer: StitchingPackage, garmentTypeId: string): boolean {
  return !offer.oneOff && (offer.garmentTypeId ?? garmentTypeId) === garmentTypeId;
}

/** Why a package cannot go on this garment. A saved item may always keep what it has. */
export function packageObstacle(
  offer: StitchingPackage,
  garmentTypeId: string,
  saved: BookingItem | undefined,
): 'inactive' | 'misfit' | undefined {
  const wasSaved = saved?.packageId === offer.id;
  if (!offer.active && !wasSaved) return 'inactive';
  if (wasSaved && saved.garmentTypeId === garmentTypeId) return undefined;
  return fitsGarment(offer, garmentTypeId) ? undefined : 'misfit';
}

type Choice = Pick<ItemValues, 'garmentTypeId' | 'packageId'>;

/** The active garment types, and an inactive one that this line holds or was saved with. */
export function garmentChoices(
  held: string,
  shop: Shop,
  saved: BookingItem | undefined,
): GarmentType[] {
  return shop.garmentTypes.filter(
    ({ id, active }) => active || id === held || id === saved?.garmentTypeId,
  );
}

/** The packages that this line could be saved with, and the one it holds. The garment's own lead. */
export function packageChoices(
  { garmentTypeId, packageId }: Choice,
  shop: Shop,
  saved: BookingItem | undefined,
): StitchingPackage[] {
  const offers = shop.stitchingPackages.filter(
    (offer) =>
      !offer.oneOff && (offer.id === packageId || !packageObstacle(offer, garmentTypeId, saved)),
  );
  const isOwn = (offer: StitchingPackage): boolean => offer.garmentTypeId === garmentTypeId;
  return [...offers.filter(isOwn), ...offers.filter((offer) => !isOwn(offer))];
}

/** The active services, and inactive ones that are ticked or were saved. */
export function serviceChoices(
  ticked: readonly string[],
  shop: Shop,
  saved: Booking | undefined,
): ExtraService[] {
  const held = new Set([...ticked, ...(saved?.services ?? []).map(({ serviceId }) => serviceId)]);
  return shop.extraServices.filter(({ id, active }) => active || held.has(id));
}

/** What ticking a service adds. One that was saved gets its lines back, and so its price. */
export function linesForService(
  serviceId: string,
  saved: Booking | undefined,
  newId: () => string,
): ServiceValues[] {
  const kept = saved?.services.filter((line) => line.serviceId === serviceId) ?? [];
  const lines = kept.length > 0 ? kept : [{ id: newId(), serviceId, quantity: 1 }];
  return lines.map((line) => serviceValues(line.id, line));
}

/** The line with the user's choice of package. A typed price belongs to its own package. */
export function withPackage(
  line: ItemValues,
  packageId: string,
  saved: BookingItem | undefined,
): ItemValues {
  const { agreedPrice, priceLastTime, work } =
    packageId === line.packageId
      ? line
      : itemValues(line.id, saved?.packageId === packageId ? saved : undefined);
  return { ...line, packageId, packageChosenByApp: false, agreedPrice, priceLastTime, work };
}

/** The garment's only own package or, where it has none, the only one that fits. Never a free one. */
function obviousPackage(usable: StitchingPackage[], garmentTypeId: string): string {
  const own = usable.filter((offer) => offer.garmentTypeId === garmentTypeId);
  const [only, another] = own.length > 0 ? own : usable;
  return only && !another && only.price > 0 ? only.id : '';
}

/** The line with another garment. The user's package stays if it fits; the app's is chosen again. */
export function withGarment(
  before: ItemValues,
  garmentTypeId: string,
  shop: Shop,
  saved: BookingItem | undefined,
): ItemValues {
  const line = { ...before, garmentTypeId };
  const usable = packageChoices({ garmentTypeId, packageId: '' }, shop, saved);
  const fits = isOneOff(line) || usable.some(({ id }) => id === line.packageId);
  if (fits && !line.packageChosenByApp) return line;
  if (saved?.garmentTypeId === garmentTypeId) return withPackage(line, saved.packageId, saved);
  const packageId = obviousPackage(usable, garmentTypeId);
  return { ...withPackage(line, packageId, saved), packageChosenByApp: true };
}

const foldedName = rememberEach(({ name }: { name: string }) => fold(name));

/** The offers whose names hold every word that was typed. */
export function offersNamed<Offer extends { name: string }>(
  offers: readonly Offer[],
  query: string,
): Offer[] {
  const words = fold(query).split(' ');
  return offers.filter((offer) => words.every((word) => foldedName(offer).includes(word)));
}
