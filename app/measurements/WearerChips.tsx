import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout';
import { isSameWearer } from '@/domain/measurements/sets';

interface Props {
  wearers: string[];
  chosen: string;
  onChoose: (wearer: string) => void;
}

/** The customer and their family. Nothing is drawn for a customer who has only been measured alone. */
export function WearerChips({ wearers, chosen, onChoose }: Props): ReactElement | null {
  if (wearers.length === 0) return null;
  return (
    <Row wrap>
      {['', ...wearers].map((wearer) => (
        <Chip
          key={wearer}
          title={wearer || 'Customer'}
          label={wearer === '' ? 'For the customer' : `For ${wearer}`}
          selected={isSameWearer(wearer, chosen)}
          onPress={() => onChoose(wearer)}
        />
      ))}
    </Row>
  );
}
