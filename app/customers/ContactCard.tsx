import type { ReactElement } from 'react';

import { Card, Inset } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout';
import { Heading, Label, Text } from '@/components/Text';
import type { Customer } from '@/domain/schema/records';
import { reportProblem } from '@/hooks/notify';
import { useStores } from '@/hooks/useStores';

import { useRoutes } from '../routes';

export function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const { dial } = useStores();
  const routes = useRoutes();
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
        <Chip
          icon="edit"
          title="Edit"
          onPress={() => routes.push('CustomerEditor', { id: customer.id })}
        />
      </Row>
      {customer.notes !== undefined && (
        <Inset>
          <Label>Notes</Label>
          <Text selectable>{customer.notes}</Text>
        </Inset>
      )}
    </Card>
  );
}
