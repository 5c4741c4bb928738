import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Booking } from '@/domain/schema/records';
import { findRecord } from '@/domain/shop/lookup';
import { useShop } from '@/hooks/useStores';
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

export function useSavedBooking(): Booking | undefined {
  return findRecord(useShop(), 'bookings', useEditor().bookingId);
}
