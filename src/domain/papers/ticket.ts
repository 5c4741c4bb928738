import { fact, withoutEmptyBlocks, words, type Block, type Line, type Paper } from './paper';
import { bookingHeading, dueInFull } from './parts';
import { garmentAndCount, instructionsFor } from '../bookings/describe';
import { describeTaking, formatFigure } from '../measurements/format';
import { SLIP_SIZES, type Booking, type BookingItem, type TakenFigures } from '../schema/records';
import { requireRecord } from '../shop/lookup';
import type { Shop } from '../shop/shop';
import { formatDayWithWeekday } from '../values/dates';
import { joinPresent } from '../values/text';

const COURTESY_TITLE = /^(?:mrs?|ms|miss|dr|prof|sh?ri|smt|श्री|श्रीमती|डॉ|\p{L})\.?$/iu;

/** The first word that is a name: not a title, an initial, or a phone typed into the name. */
function firstName(name: string): string | undefined {
  const parts = name.split(/[\s,]+/).filter((word) => !/\p{Nd}/u.test(word));
  return parts.find((word) => !COURTESY_TITLE.test(word)) ?? parts[0];
}

function measurementLines(taken: TakenFigures | undefined): Line[] {
  if (!taken) return [];
  const figures = taken.figures.map(({ label, value }) => ({
    label,
    value: formatFigure(value, taken.unit),
  }));
  return [{ kind: 'figures', figures }, ...words(describeTaking(taken))];
}

function itemBlock(shop: Shop, item: BookingItem, place: string): Block {
  const { oneOff } = requireRecord(shop, 'stitchingPackages', item.packageId);
  return {
    heading: joinPresent([place, garmentAndCount(shop, item)]),
    lines: [
      // Any other package's name says what is charged, not what to do.
      ...fact('Work', oneOff ? item.packageName : undefined),
      ...fact('For', item.wearer),
      ...fact('Tailor', item.tailor),
      ...instructionsFor(item).flatMap(({ label, text }) => fact(label, text)),
      ...measurementLines(item.measurements),
    ],
  };
}

/** The tailor's copy. It leaves the shop, so it has no money and no phone. */
export function ticketFor(shop: Shop, booking: Booking): Paper {
  const { number, trialDate, items, services } = booking;
  const { name } = requireRecord(shop, 'customers', booking.customerId);
  const extras = services.map(({ name: work, quantity }) =>
    joinPresent([work, `× ${quantity}`], ' '),
  );
  return {
    name: 'Job ticket',
    fileName: `booking-${number}-job-ticket`,
    head: { title: 'Job ticket', lines: [] },
    sizes: SLIP_SIZES,
    largeType: true,
    blocks: withoutEmptyBlocks([
      {
        heading: bookingHeading(booking),
        lines: [
          ...fact('Name', firstName(name)),
          ...fact('Trial', trialDate && formatDayWithWeekday(trialDate)),
          ...fact('Due', dueInFull(booking)),
        ],
      },
      // Each has the booking's number, since a ticket's pages go to different tailors.
      ...items.map((item, position) => itemBlock(shop, item, `#${number}, item ${position + 1}`)),
      { heading: extras.length > 0 ? 'Also to do' : undefined, lines: words(...extras) },
    ]),
  };
}
