import type { ReactElement } from 'react';

import { OpenerCard } from '@/components/Card';
import { Caption, Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import type { Change } from '@/domain/shop/shop';
import { joinPresent } from '@/domain/values/text';
import { useApply } from '@/hooks/useApply';

interface Props {
  entry: { name: string; active: boolean };
  figure: string;
  caption?: string;
  setActive: (active: boolean) => Change;
  onEdit: () => void;
}

/** A package, service or garment type: tap to edit it, or switch it on and off. */
export function ActiveEntryRow({
  entry: { name, active },
  figure,
  caption,
  setActive,
  onEdit,
}: Props): ReactElement {
  const apply = useApply();
  const detail = joinPresent([!active && 'Inactive', caption]);
  return (
    <OpenerCard
      label={joinPresent([name, figure, detail], ', ')}
      onPress={onEdit}
      beside={
        <Toggle label={`Active: ${name}`} value={active} onChange={(on) => apply(setActive(on))} />
      }
    >
      <Text as="strong" tone={active ? 'ink' : 'softInk'}>
        {name}
      </Text>
      <Text tone={active ? 'bronze' : 'softInk'}>{figure}</Text>
      {detail !== '' && <Caption>{detail}</Caption>}
    </OpenerCard>
  );
}
