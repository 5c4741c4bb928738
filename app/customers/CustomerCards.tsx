import type { ReactElement } from 'react';

import { Card, Divided, Inset } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { BillLine, Figure } from '@/components/Figure';
import { Divider, Row } from '@/components/layout';
import { Heading, Label, Text } from '@/components/Text';
import { garmentsMadeFor } from '@/domain/garments/made';
import { accountOf } from '@/domain/money/account';
import type { Customer } from '@/domain/schema/records';
import { countOf, groupDigits } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { reportProblem } from '@/hooks/notify';
import { useMoney, useShop, useStores } from '@/hooks/useStores';

export function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const { dial } = useStores();
  const money = useMoney();
  const { bookings, outstanding, excess } = accountOf(useShop(), customer.id);
  const phones = new Set([customer.phone, customer.altPhone ?? customer.phone]);

  return (
    <Card>
      <Heading as="pageTitle">{customer.name}</Heading>
      <Row wrap>
        {[...phones].map((phone) => (
          <Chip
            key={phone}
            icon="call"
            title={phone}
            label={`Call ${phone}`}
            onPress={() => dial(phone).catch(() => reportProblem('This device cannot make calls'))}
          />
        ))}
      </Row>
      {customer.notes !== undefined && (
        <Inset>
          <Label>Notes</Label>
          <Text selectable>{customer.notes}</Text>
        </Inset>
      )}
      <Divider />
      <Figure label="Bookings" value={groupDigits(bookings)} />
      <Figure
        large
        label="Outstanding"
        value={money(outstanding)}
        tone={outstanding > 0 ? 'bronze' : 'green'}
      />
      {excess > 0 && <Figure label="Advance excess" value={money(excess)} tone="amber" />}
    </Card>
  );
}

export function MadeCard({ customerId }: { customerId: string }): ReactElement | null {
  const made = garmentsMadeFor(useShop(), customerId);
  if (made.length === 0) return null;
  return (
    <Card title="Made for this customer">
      <Divided>
        {made.map(({ name, pieces, latest: { garmentTypeId, fabric, design, collar, cuff } }) => {
          const last = joinPresent([
            fabric,
            design,
            collar && `${collar} collar`,
            cuff && `${cuff} cuff`,
          ]);
          return (
            <BillLine
              key={garmentTypeId}
              name={name}
              detail={last && `Last: ${last}`}
              amount={countOf(pieces, 'piece')}
            />
          );
        })}
      </Divided>
    </Card>
  );
}
