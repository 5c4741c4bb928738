import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout';

/** One-tap notes for how the money came, offered while the note is empty. */
export function paymentMethods(
  note: string,
  setNote: (note: string) => void,
): ReactElement | false {
  return (
    note === '' && (
      <Row wrap>
        {['Cash', 'UPI at the counter'].map((method) => (
          <Chip key={method} title={method} onPress={() => setNote(method)} />
        ))}
      </Row>
    )
  );
}
