import { createContext, useContext } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Dates } from '@/domain/editor/dueDate';
import { isPriced, savedItem, type PricedLine } from '@/domain/editor/lines';
import { bookingInEdit } from '@/domain/editor/values';
import type { Booking, BookingItem } from '@/domain/schema/records';
import type { Shop } from '@/domain/shop/shop';
import { useStores, useToday } from '@/hooks/useStores';
import type { BookingEditorState, BookingEditorStore } from '@/stores/bookingEditorStore';

export const EditorContext = createContext<BookingEditorStore | undefined>(undefined);

export function useEditor(): BookingEditorStore {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('This component must be inside the booking editor');
  return editor;
}

/** Redraws only when the selected part has changed, though each keystroke makes a new estimate. */
export function useEditorState<Part>(select: (state: BookingEditorState) => Part): Part {
  return useStore(useEditor(), useShallow(select));
}

/** Redraws only when the selected part has changed, so history can arrive behind the editor. */
export function useShopPart<Part>(select: (shop: Shop) => Part): Part {
  return useStore(
    useStores().shop,
    useShallow(({ shop }) => select(shop)),
  );
}

export function useSavedBooking(): Booking | undefined {
  const { bookingId, isNew } = useEditor();
  return useShopPart((shop) => bookingInEdit({ id: bookingId, isEdit: !isNew }, shop));
}

/** The form's days, and what they are judged against. */
export function useDates(): Dates {
  const { control } = useEditor().form;
  const [dueDate, bookedOn] = useWatch({ control, name: ['dueDate', 'bookedOn'], exact: true });
  return { dueDate, bookedOn, today: useToday(), saved: useSavedBooking() };
}

export interface ItemPlace {
  id: string;
  position: number;
}

export function useSavedItem(id: string): BookingItem | undefined {
  return savedItem({ id }, useSavedBooking());
}

/** One figure of an item's price, or undefined while the item cannot be priced. */
export function useItemPrice(
  id: string,
  select: (line: PricedLine) => number | undefined,
): number | undefined {
  return useEditorState(({ estimate }) => {
    const line = estimate.lines.items[id];
    return line && isPriced(line) ? select(line) : undefined;
  });
}
