import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/layout';
import { Caption } from '@/components/Text';
import { useShop } from '@/hooks/useStores';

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
      <Row wrap>
        {types.map(({ id, name }) => (
          <Chip key={id} title={name} onPress={() => onChoose(id)} />
        ))}
      </Row>
      {types.length === 0 && <Caption>Add a garment type under Garments first.</Caption>}
    </Dialog>
  );
}
