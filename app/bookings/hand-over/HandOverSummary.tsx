import type { ReactElement } from 'react';

import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { garmentAndCount } from '@/domain/bookings/describe';
import { givenSummary, piecesLeft } from '@/domain/bookings/pieces';
import { accountOf } from '@/domain/money/account';
import { standingOf } from '@/domain/money/bill';
import type { Booking } from '@/domain/schema/records';
import { requireRecord } from '@/domain/shop/lookup';
import { joinPresent } from '@/domain/values/text';
import { useIsWhole, useMoney, useShop } from '@/hooks/useStores';

import { StandingFigure } from '../StandingFigure';

/** Always one line, so that the buttons under it stay put when history has loaded. */
function OwedElsewhere({ booking }: { booking: Booking }): ReactElement {
  const shop = useShop();
  const money = useMoney();
  if (!useIsWhole()) return <Caption>Checking other bookings…</Caption>;
  const { outstanding } = accountOf(shop, booking.customerId, booking.id);
  return outstanding > 0 ? (
    <Caption tone="amber">{`Owes ${money(outstanding)} on other bookings`}</Caption>
  ) : (
    <Caption>Owes nothing on other bookings</Caption>
  );
}

/** Who is at the counter, what is still to give them, and where their money stands. */
export function HandOverSummary({ booking }: { booking: Booking }): ReactElement {
  const shop = useShop();
  const { number, oldBillNumber, customerId, items } = booking;
  const { name } = requireRecord(shop, 'customers', customerId);
  const toGive = items
    .filter((item) => piecesLeft(item) > 0)
    .map((item) => garmentAndCount(shop, { ...item, quantity: piecesLeft(item) }));

  return (
    <>
      <Column>
        <Text as="strong">
          {joinPresent([`#${number}`, oldBillNumber && `Old bill ${oldBillNumber}`, name])}
        </Text>
        <Caption>{joinPresent([joinPresent(toGive, ', '), givenSummary(booking)])}</Caption>
      </Column>
      <Column>
        <StandingFigure standing={standingOf(booking)} />
        <OwedElsewhere booking={booking} />
      </Column>
    </>
  );
}
