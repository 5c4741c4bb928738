import { useState, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Warning } from '@/components/Notice';
import { serviceChoices } from '@/domain/editor/offers';
import { LIMITS } from '@/domain/schema/limits';
import { useMoney } from '@/hooks/useStores';

import { useSavedBooking, useShopPart } from './editorContext';
import { OfferChips } from './OfferChips';
import { offerTitle } from './offerTitle';
import { ServiceLine } from './ServiceLine';
import { UndoBar } from './UndoBar';
import type { Lines } from './useLines';
import { PriceEntryDialog } from '../../price-lists/PriceEntryDialog';

export function ServicesCard({ lines, ref }: { lines: Lines; ref: Ref<View> }): ReactElement {
  const money = useMoney();
  const saved = useSavedBooking();
  const [adding, setAdding] = useState(false);
  const [refused, setRefused] = useState(false);

  const ticked = lines.services.map(({ serviceId }) => serviceId);
  const offers = useShopPart((shop) => serviceChoices(ticked, shop, saved));
  const removal = lines.lastRemoval('services');

  function toggle(serviceId: string): void {
    const overLimit = !ticked.includes(serviceId) && lines.services.length >= LIMITS.services;
    setRefused(overLimit);
    if (!overLimit) lines.toggleService(serviceId);
  }

  return (
    <Card ref={ref} title="Additional services">
      <OfferChips
        label="Additional services"
        more="More services"
        offers={offers}
        chosen={ticked}
        titleOf={(offer) => offerTitle(offer, money(offer.price))}
        onChoose={toggle}
      >
        <Chip icon="add" title="New service" onPress={() => setAdding(true)} />
      </OfferChips>
      <Warning message={refused && `A booking can have at most ${LIMITS.services} services`} />
      {lines.services.map((line, position) => (
        <ServiceLine
          key={line.id}
          line={line}
          position={position}
          onRemove={() => toggle(line.serviceId)}
        />
      ))}
      {removal && <UndoBar removal={removal} onUndo={lines.undo} />}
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
