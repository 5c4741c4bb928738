import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { garmentSummary } from '@/domain/bookings/describe';
import { lastBookingOf } from '@/domain/bookings/ofCustomer';
import { accountOf } from '@/domain/money/account';
import type { Booking, Customer } from '@/domain/schema/records';
import { dayOfInstant, formatDay } from '@/domain/values/dates';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop } from '@/hooks/useStores';

import { useEditor } from '../editorContext';

interface Props {
  customer: Customer;
  onRepeat: (booking: Booking) => void;
}

export function ChosenCustomer({ customer, onRepeat }: Props): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const { isNew, chooseCustomer } = useEditor();
  const { id, name, phone, altPhone, notes } = customer;
  const { outstanding } = accountOf(shop, id);
  const last = isNew ? lastBookingOf(shop, id) : undefined;

  return (
    <>
      <Inset>
        <Row>
          <Column fill>
            <Text as="strong">{name}</Text>
            <Caption as="smallFigure">{joinPresent([phone, altPhone])}</Caption>
          </Column>
          <IconButton icon="clear" label="Change customer" onPress={() => chooseCustomer('')} />
        </Row>
        {notes !== undefined && <Text>{notes}</Text>}
        <Warning message={outstanding > 0 && `Owes ${money(outstanding)}`} />
      </Inset>
      {last && (
        <Column gap="tight">
          <Button
            kind="outlined"
            icon="repeat"
            title="Same as last time"
            onPress={() => onRepeat(last)}
          />
          <Caption>{`${garmentSummary(shop, last)}, on ${formatDay(dayOfInstant(last.createdAt))}`}</Caption>
        </Column>
      )}
    </>
  );
}
