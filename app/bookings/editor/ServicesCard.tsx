import { useState, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { LIMITS } from '@/domain/schema/limits';
import { useMoney, useShop } from '@/hooks/useStores';

import { useSavedBooking } from './editorContext';
import { offerTitle } from './offerTitle';
import { ServiceLine } from './ServiceLine';
import type { Lines } from './useLines';
import { PriceEntryDialog } from '../../price-lists/PriceEntryDialog';

export function ServicesCard({ lines, ref }: { lines: Lines; ref: Ref<View> }): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const saved = useSavedBooking();
  const [adding, setAdding] = useState(false);
  const [refused, setRefused] = useState(false);

  const ticked = new Set(lines.services.map(({ serviceId }) => serviceId));
  const offers = shop.extraServices.filter(
    ({ id, active }) =>
      active || ticked.has(id) || saved?.services.some(({ serviceId }) => serviceId === id),
  );

  function toggle(serviceId: string): void {
    const overLimit = !ticked.has(serviceId) && lines.services.length >= LIMITS.services;
    setRefused(overLimit);
    if (!overLimit) lines.toggleService(serviceId);
  }

  return (
    <Card ref={ref} title="Additional services">
      <Row wrap>
        {offers.map((offer) => (
          <Chip
            key={offer.id}
            title={offerTitle(offer, money(offer.price))}
            selected={ticked.has(offer.id)}
            onPress={() => toggle(offer.id)}
          />
        ))}
        <Chip icon="add" title="New service" onPress={() => setAdding(true)} />
      </Row>
      <Warning message={refused && `A booking can have at most ${LIMITS.services} services`} />
      {lines.services.map((line, position) => (
        <ServiceLine
          key={line.id}
          line={line}
          position={position}
          onRemove={() => toggle(line.serviceId)}
        />
      ))}
      {adding && (
        <PriceEntryDialog
          list="extraServices"
          onSaved={({ id }) => toggle(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
