import { forNewWork, historyOf, latestSet, nextSequence, type Subject } from './sets';
import { layOutSheet, readSheet, shopUnit, type Sheet } from './sheet';
import { typedIn, type SheetValues } from './sheetForm';
import { withRecord } from '../arrays/edit';
import type { MeasurementSet } from '../schema/records';
import { findRecord } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import type { Change, Shop } from '../shop/shop';

/** A set with no booking: a saved one being corrected, or else a new one that starts from the last. */
export type SetInHand = Pick<MeasurementSet, 'id' | 'customerId' | 'garmentTypeId'>;

export function sheetOfSet(
  { id, customerId, garmentTypeId }: SetInHand,
  wearer: string,
  shop: Shop,
): Sheet {
  const subject: Subject = { customerId, garmentTypeId, wearer };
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
        wearer: values.wearer.trim() || undefined,
        takenOn: values.takenOn,
        unit: sheet.unit,
        figures,
      }),
    };
  };
}
