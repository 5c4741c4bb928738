import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useShieldOnChange } from '@/components/TapShield';
import { linesForService } from '@/domain/editor/offers';
import {
  itemRemoval,
  replacement,
  serviceRemoval,
  undone,
  type Removal,
} from '@/domain/editor/removals';
import {
  itemValues,
  repeatedLines,
  type BookingLines,
  type ItemValues,
  type ServiceValues,
} from '@/domain/editor/values';
import type { Booking } from '@/domain/schema/records';
import { useStores } from '@/hooks/useStores';

import { useEditor, useSavedBooking } from './editorContext';

/** The editor's items and services, and everything that adds or removes them. */
export interface Lines {
  items: readonly Pick<ItemValues, 'id'>[];
  services: readonly Pick<ServiceValues, 'id' | 'serviceId'>[];
  /** Once it is undone, the one before it is on offer. */
  lastRemoval: (list: keyof BookingLines) => Removal | undefined;
  undo: (removal: Removal) => void;
  addItem: () => void;
  duplicateItem: (position: number) => void;
  removeItem: (position: number) => void;
  toggleService: (serviceId: string) => void;
  repeat: (booking: Booking) => void;
}

// The editor opens the new item itself, and a focus would raise the keyboard over its chips.
const NO_FOCUS = { shouldFocus: false };

/** The form changes its values in place, so whatever is put aside must be a copy. */
function copyOf<Values>(values: Values): Values {
  return JSON.parse(JSON.stringify(values));
}

export function useLines(): Lines {
  const { newId, shop } = useStores();
  const { form, openItem } = useEditor();
  const saved = useSavedBooking();
  const items = useFieldArray({ control: form.control, name: 'items', keyName: 'key' });
  const services = useFieldArray({ control: form.control, name: 'services', keyName: 'key' });
  const [removals, setRemovals] = useState<Removal[]>([]);
  // The page moves when items come or go, and a second tap would land on some other chip.
  useShieldOnChange(items.fields);

  function linesNow(): BookingLines {
    const [items, services] = form.getValues(['items', 'services']);
    return copyOf({ items, services });
  }

  function remember(removal: Removal | undefined): void {
    if (removal) setRemovals((earlier) => [...earlier, removal]);
  }

  function insertItem(position: number, item: ItemValues): void {
    items.insert(position, item, NO_FOCUS);
    openItem(item.id, { show: true });
  }

  function replaceLines(lines: BookingLines): void {
    items.replace(lines.items);
    services.replace(lines.services);
    form.clearErrors(['items', 'services']);
  }

  function openSoleItem({ items: [only, another] }: BookingLines): void {
    openItem(another ? undefined : only?.id, { show: false });
  }

  return {
    items: items.fields,
    services: services.fields,
    lastRemoval: (list) => removals.findLast((removal) => removal.list === list),
    undo: (removal) => {
      replaceLines(undone(linesNow(), removal));
      if (removal.list === 'items') openSoleItem(removal.removed);
      setRemovals((earlier) => earlier.filter((each) => each !== removal));
    },
    addItem: () => insertItem(items.fields.length, itemValues(newId())),
    duplicateItem: (position) =>
      insertItem(position + 1, { ...copyOf(form.getValues(`items.${position}`)), id: newId() }),
    removeItem: (position) => {
      remember(itemRemoval(linesNow(), position));
      items.remove(position);
    },
    toggleService: (serviceId) => {
      const ticked = services.fields.flatMap((line, position) =>
        line.serviceId === serviceId ? [position] : [],
      );
      if (ticked.length === 0)
        return services.append(linesForService(serviceId, saved, newId), NO_FOCUS);
      remember(serviceRemoval(linesNow(), serviceId, shop.getState().shop));
      services.remove(ticked);
    },
    repeat: (booking) => {
      const repeated = repeatedLines(booking, newId);
      const removal = replacement(linesNow(), repeated);
      if (!removal) return;
      remember(removal);
      replaceLines(repeated);
      openSoleItem(repeated);
    },
  };
}
