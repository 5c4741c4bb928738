import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Divider } from '@/components/layout';
import { Caption } from '@/components/Text';
import { OWED_LABELS, type Account, type Owed } from '@/domain/money/account';
import { STANDING_LABELS } from '@/domain/money/bill';
import { countOf } from '@/domain/values/format';
import { useMoney } from '@/hooks/useStores';

/** What is outstanding, under the two parts that make it up. */
export function OwedFigures({ owed }: { owed: Owed }): ReactElement {
  const money = useMoney();
  const { handedOver, inHand, outstanding } = owed;
  return (
    <>
      {outstanding > 0 && (
        <>
          <Figure label={OWED_LABELS.handedOver} value={money(handedOver)} />
          <Figure label={OWED_LABELS.inHand} value={money(inHand)} />
          <Divider />
        </>
      )}
      <Figure
        large
        label={OWED_LABELS.outstanding}
        value={money(outstanding)}
        tone={outstanding > 0 ? 'bronze' : 'green'}
      />
    </>
  );
}

function differenceInWords(difference: number): string {
  if (difference === 0) return 'The excess matches what is outstanding.';
  return difference > 0
    ? 'The customer owes this much more than the excess.'
    : 'The shop holds this much more than it is owed.';
}

export function AccountCard({ account }: { account: Account }): ReactElement {
  const money = useMoney();
  const { bookings, outstanding, excess, difference, kept } = account;
  return (
    <Card title="Account" aside={countOf(bookings, 'booking')}>
      <OwedFigures owed={account} />
      {excess > 0 && <Figure label={STANDING_LABELS.excess} value={money(excess)} tone="amber" />}
      {excess > 0 && outstanding > 0 && (
        <>
          <Figure label="Difference" value={money(Math.abs(difference))} />
          <Caption>{differenceInWords(difference)}</Caption>
        </>
      )}
      {kept > 0 && <Figure label="Kept from cancelled bookings" value={money(kept)} />}
    </Card>
  );
}
