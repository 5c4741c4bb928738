import { memo, useMemo, type ReactElement } from 'react';

import { Chip, ChipStrip } from '@/components/Chip';
import { UprightRule } from '@/components/layout';
import { tailorsIn, type RegisterFilter } from '@/domain/garments/register';
import { useShop } from '@/hooks/useStores';

interface Props {
  filter: RegisterFilter;
  onChange: (filter: RegisterFilter) => void;
}

/** Active or all, a garment type, and in a shop that names them, a tailor. */
export const RegisterChips = memo(function RegisterChips({
  filter,
  onChange,
}: Props): ReactElement {
  const shop = useShop();
  const { activeOnly, garmentTypeId, tailor } = filter;
  const working = useMemo(() => tailorsIn(shop, activeOnly), [shop, activeOnly]);
  // A chosen tailor whose last piece has gone keeps a chip, or the filter could not be lifted.
  const tailors = tailor === undefined || working.includes(tailor) ? working : [tailor, ...working];
  const choose = (chosen: Partial<RegisterFilter>): void => onChange({ ...filter, ...chosen });

  return (
    <>
      <ChipStrip>
        <Chip title="Active" selected={activeOnly} onPress={() => choose({ activeOnly: true })} />
        <Chip title="All" selected={!activeOnly} onPress={() => choose({ activeOnly: false })} />
        <UprightRule />
        {shop.garmentTypes.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            selected={id === garmentTypeId}
            onPress={() => choose({ garmentTypeId: id === garmentTypeId ? undefined : id })}
          />
        ))}
      </ChipStrip>
      {tailors.length > 0 && (
        <ChipStrip>
          {tailors.map((name) => (
            <Chip
              key={name}
              icon="garments"
              title={name}
              label={`${name}, tailor`}
              selected={name === tailor}
              onPress={() => choose({ tailor: name === tailor ? undefined : name })}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
});
