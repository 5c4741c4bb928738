import { forNewWork, historyOf, latestSet, nextSequence, wearerMeant, type Subject } from './sets';
import { layOutSheet, readSheet, shopUnit, type Sheet } from './sheet';
import { typedIn, type SheetValues } from './sheetForm';
import { withRecord } from '../arrays/edit';
import type { MeasurementSet } from '../schema/records';
import { findRecord, requireRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';

/** A set with no booking: a saved one being corrected, or else a new one that starts from the last. */
export type SetInHand = Pick<MeasurementSet, 'id' | 'customerId' | 'garmentTypeId'>;

function subjectNamed(
  { customerId, garmentTypeId }: SetInHand,
  typed: string,
  shop: Shop,
): Subject {
  const customer = requireRecord(shop, 'customers', customerId);
  const wearer = wearerMeant(shop, customer, typed.trim() || undefined);
  return { customerId, garmentTypeId, wearer };
}

export function sheetOfSet(inHand: SetInHand, wearer: string, shop: Shop): Sheet {
  const { id, garmentTypeId } = inHand;
  const subject = subjectNamed(inHand, wearer, shop);
  const type = findRecord(shop, 'garmentTypes', garmentTypeId);
  const saved = findRecord(shop, 'measurementSets', id);
  if (saved) {
    const history = historyOf(shop, subject);
    const last = history[history.indexOf(saved) + 1];
    return layOutSheet(type, { unit: saved.unit, start: saved, last });
  }
  const latest = forNewWork(latestSet(shop, subject), type);
  return layOutSheet(type, { unit: shopUnit(shop), start: latest, last: latest });
}

/** No booking changes: each keeps the copy that it was saved with. */
export function saveSet(inHand: SetInHand, values: SheetValues): Change {
  return (shop) => {
    const { id, customerId, garmentTypeId } = inHand;
    const sheet = sheetOfSet(inHand, values.wearer, shop);
    const { figures, unreadable } = readSheet(sheet, typedIn(values));
    if (unreadable) throw new Refusal(unreadable);
    if (figures.length === 0) throw new Refusal('Type at least one measurement');

    const saved = findRecord(shop, 'measurementSets', id);
    return {
      measurementSets: withRecord(shop.measurementSets, {
        ...(saved ?? { id, customerId, garmentTypeId, sequence: nextSequence(shop, customerId) }),
        wearer: subjectNamed(inHand, values.wearer, shop).wearer,
        takenOn: values.takenOn,
        unit: sheet.unit,
        figures,
      }),
    };
  };
}
