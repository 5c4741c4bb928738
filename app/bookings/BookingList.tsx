import { useState, type ReactElement } from 'react';

import { RecordList, type RecordListProps } from '@/components/RecordList';
import type { Booking } from '@/domain/schema/records';

import { BookingRow } from './BookingRow';
import { HandOverDialog } from './hand-over/HandOverDialog';

/** Booking rows, with the hand-over that a Ready row offers. */
export function BookingList(props: Omit<RecordListProps<Booking>, 'renderRow'>): ReactElement {
  const [handingOver, setHandingOver] = useState<Booking>();
  return (
    <>
      <RecordList
        {...props}
        renderRow={(booking) => <BookingRow booking={booking} onHandOver={setHandingOver} />}
      />
      {handingOver && (
        <HandOverDialog id={handingOver.id} onClose={() => setHandingOver(undefined)} />
      )}
    </>
  );
}
