import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Text } from '@/components/Text';
import { estimateOf } from '@/domain/editor/estimate';
import type { BookingValues } from '@/domain/editor/values';
import { findRecord } from '@/domain/shop/lookup';
import { countOf } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { useMoney, useShop, useStores } from '@/hooks/useStores';

export function DraftSummary({ draft }: { draft: BookingValues }): ReactElement {
  const shop = useShop();
  const money = useMoney();
  const customer = findRecord(shop, 'customers', draft.customerId)?.name ?? draft.newCustomer.name;
  return (
    <Text tone="softInk" numberOfLines={3}>
      {joinPresent([
        customer,
        countOf(draft.items.length, 'item'),
        money(estimateOf(draft, shop).total),
      ])}
    </Text>
  );
}

export function DraftButtons({
  onResume,
  onDiscarded,
}: {
  onResume: () => void;
  onDiscarded?: () => void;
}): ReactElement {
  const { draft } = useStores();
  function discard(): void {
    draft.keep(undefined);
    onDiscarded?.();
  }
  return (
    <ButtonRow>
      <Button kind="danger" title="Discard" onPress={discard} />
      <Button title="Resume draft" onPress={onResume} />
    </ButtonRow>
  );
}
