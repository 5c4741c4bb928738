import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import {
  areLinesBlank,
  itemValues,
  repeatedLines,
  serviceValues,
  type BookingLines,
  type ItemValues,
  type ServiceValues,
} from '@/domain/editor/values';
import type { Booking } from '@/domain/schema/records';
import { useStores } from '@/hooks/useStores';

import { useEditor, useSavedBooking } from './editorContext';

export interface Undo {
  message: string;
  /** Among the items, where the offer to undo is shown. */
  position: number;
  run: () => void;
}

/** The editor's items and services, and everything that adds or removes them. */
export interface Lines {
  items: readonly Pick<ItemValues, 'id'>[];
  services: readonly Pick<ServiceValues, 'id' | 'serviceId'>[];
  undo: Undo | undefined;
  addItem: () => void;
  duplicateItem: (position: number) => void;
  removeItem: (position: number) => void;
  toggleService: (serviceId: string) => void;
  repeat: (booking: Booking) => void;
}

// The editor opens the new item itself, and a focus would raise the keyboard over its chips.
const NO_FOCUS = { shouldFocus: false };

export function useLines(): Lines {
  const { newId } = useStores();
  const { form, openItem } = useEditor();
  const saved = useSavedBooking();
  const items = useFieldArray({ control: form.control, name: 'items', keyName: 'key' });
  const services = useFieldArray({ control: form.control, name: 'services', keyName: 'key' });
  const [undo, setUndo] = useState<Undo>();

  function insertItem(position: number, item: ItemValues): void {
    items.insert(position, item, NO_FOCUS);
    openItem(item.id, { show: true });
    setUndo(undefined);
  }

  function replaceLines(lines: BookingLines): void {
    items.replace(lines.items);
    services.replace(lines.services);
    form.clearErrors(['items', 'services']);
    openItem(lines.items.length === 1 ? lines.items[0]?.id : undefined, { show: false });
    setUndo(undefined);
  }

  return {
    items: items.fields,
    services: services.fields,
    undo,
    addItem: () => insertItem(items.fields.length, itemValues(newId())),
    duplicateItem: (position) =>
      insertItem(position + 1, { ...form.getValues(`items.${position}`), id: newId() }),
    removeItem: (position) => {
      const removed = { ...form.getValues(`items.${position}`) };
      items.remove(position);
      setUndo({
        message: `Item ${position + 1} removed`,
        position,
        run: () => insertItem(position, removed),
      });
    },
    toggleService: (serviceId) => {
      const ticked = services.fields.flatMap((line, position) =>
        line.serviceId === serviceId ? [position] : [],
      );
      if (ticked.length > 0) return services.remove(ticked);
      // Ticking a saved service again brings its saved line back, and with it its price.
      const kept = saved?.services.filter((line) => line.serviceId === serviceId) ?? [];
      const added = kept.length > 0 ? kept : [{ id: newId(), serviceId, quantity: 1 }];
      services.append(
        added.map((line) => serviceValues(line.id, line)),
        NO_FOCUS,
      );
    },
    repeat: (booking) => {
      const before: BookingLines = JSON.parse(JSON.stringify(form.getValues()));
      replaceLines(repeatedLines(booking, newId));
      if (areLinesBlank(before)) return;
      setUndo({
        message: 'Your items were replaced',
        position: 0,
        run: () => replaceLines(before),
      });
    },
  };
}
