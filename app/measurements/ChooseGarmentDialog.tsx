import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Caption } from '@/components/Text';
import { useShop } from '@/hooks/useStores';

import { OfferChips } from '../bookings/editor/OfferChips';

interface Props {
  onChoose: (garmentTypeId: string) => void;
  onClose: () => void;
}

export function ChooseGarmentDialog({ onChoose, onClose }: Props): ReactElement {
  const types = useShop().garmentTypes.filter(({ active }) => active);
  return (
    <Dialog
      title="Measure for which garment?"
      onDismiss={onClose}
      actions={<Button kind="secondary" title="Cancel" onPress={onClose} />}
    >
      <OfferChips
        label="Garment type"
        more="More types"
        offers={types}
        chosen={[]}
        titleOf={({ name }) => name}
        onChoose={onChoose}
      >
        {types.length === 0 && <Caption>Add a garment type under Garments first.</Caption>}
      </OfferChips>
    </Dialog>
  );
}
