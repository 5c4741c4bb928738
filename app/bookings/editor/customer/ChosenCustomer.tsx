import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { bookedDayOf } from '@/domain/bookings/bookedOn';
import { garmentSummary } from '@/domain/bookings/describe';
import { lastBookingOf } from '@/domain/bookings/ofCustomer';
import { accountOf } from '@/domain/money/account';
import type { Booking, Customer } from '@/domain/schema/records';
import { formatDay } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useIsWhole, useMoney } from '@/hooks/useStores';

import { useEditor, useShopPart } from '../editorContext';

interface Props {
  customer: Customer;
  onRepeat: (booking: Booking) => void;
}

function Owing({ customer }: Pick<Props, 'customer'>): ReactElement {
  const money = useMoney();
  const isWhole = useIsWhole();
  const owed = useShopPart((shop) => (isWhole ? accountOf(shop, customer.id).outstanding : 0));
  return <Warning message={owed > 0 && `Owes ${money(owed)}`} />;
}

/** Until history is in, it holds its place and cannot be tapped. */
function LastTime({ customer, onRepeat }: Props): ReactElement | null {
  const isWhole = useIsWhole();
  const last = useShopPart((shop) => (isWhole ? lastBookingOf(shop, customer.id) : undefined));
  const garments = useShopPart((shop) => last && garmentSummary(shop, last));
  if (isWhole && !last) return null;
  return (
    <Column gap="tight">
      <Button
        kind="outlined"
        icon="repeat"
        title="Same as last time"
        disabled={!last}
        onPress={() => last && onRepeat(last)}
      />
      <Caption>
        {last ? `${garments}, on ${formatDay(bookedDayOf(last))}` : 'Reading earlier bookings…'}
      </Caption>
    </Column>
  );
}

export function ChosenCustomer({ customer, onRepeat }: Props): ReactElement {
  const { isNew, chooseCustomer } = useEditor();
  const { name, phone, altPhone, notes } = customer;
  return (
    <>
      <Inset>
        <Row>
          <Column fill>
            <Text as="strong">{name}</Text>
            <Row wrap>
              <Caption as="smallFigure">{joinPresent([phone, altPhone])}</Caption>
              <Owing customer={customer} />
            </Row>
          </Column>
          <IconButton icon="clear" label="Change customer" onPress={() => chooseCustomer('')} />
        </Row>
        {notes !== undefined && <Text>{notes}</Text>}
      </Inset>
      {isNew && <LastTime customer={customer} onRepeat={onRepeat} />}
    </>
  );
}
