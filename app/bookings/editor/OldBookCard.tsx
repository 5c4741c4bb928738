import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import { Card } from '@/components/Card';
import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Warning } from '@/components/Notice';
import { useScrolling } from '@/components/Scroller';
import { Caption } from '@/components/Text';
import { STATUS_LABELS } from '@/domain/bookings/status';
import { bookedOnWarning } from '@/domain/editor/dueDate';
import { advanceOf, bookingWithOldBill } from '@/domain/editor/oldBook';
import { STAGES } from '@/domain/editor/values';
import { useIsWhole, useMoney } from '@/hooks/useStores';

import { useDates, useEditor, useEditorState, useShopPart } from './editorContext';

const STAGE_OPTIONS = STAGES.map((value) => ({ value, title: STATUS_LABELS[value] }));

function UnderBookedOn(): ReactElement {
  const money = useMoney();
  const dates = useDates();
  const advance = dates.saved && advanceOf(dates.saved);
  return (
    <>
      <Warning message={bookedOnWarning(dates)} />
      {!dates.saved && <Caption>The advance goes into the day book of this day.</Caption>}
      {advance && (
        <Caption>{`The advance of ${money(advance.amount)} moves with this day.`}</Caption>
      )}
    </>
  );
}

function UnderOldBill({ typed }: { typed: string }): ReactElement {
  const { bookingId } = useEditor();
  const isWhole = useIsWhole();
  const number = useShopPart((shop) =>
    isWhole && typed !== '' ? bookingWithOldBill(shop, typed, bookingId)?.number : undefined,
  );
  return (
    <Warning
      message={
        number !== undefined && `Booking ${number} already has this number. You can still save.`
      }
    />
  );
}

export const OldBookCard = memo(function OldBookCard(): ReactElement | null {
  const { form, isNew } = useEditor();
  const { control } = form;
  const isOpen = useEditorState(({ oldBookOpen }) => oldBookOpen);
  const [wasOpen] = useState(isOpen);
  const { reveal } = useScrolling();
  const card = useRef<View>(null);

  useEffect(() => {
    if (isOpen && !wasOpen) reveal(card.current);
  }, [isOpen, wasOpen, reveal]);

  if (!isOpen) return null;
  return (
    <Card ref={card} title="From the old book">
      <DateField
        control={control}
        name="bookedOn"
        label="Booked on"
        below={() => <UnderBookedOn />}
      />
      <TextField
        control={control}
        name="oldBillNumber"
        label="Old bill number"
        below={(typed) => <UnderOldBill typed={typed} />}
      />
      {isNew && (
        <ChipField control={control} name="stage" label="Stage reached" options={STAGE_OPTIONS} />
      )}
    </Card>
  );
});
