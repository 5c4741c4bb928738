import type { ReactElement } from 'react';

import { Inset } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Heading } from '@/components/Text';

export function Banner({ shopName }: { shopName: string }): ReactElement {
  return (
    <Inset>
      <Row gap="between">
        <IconTile name="garments" />
        <Heading as="pageTitle" numberOfLines={2}>
          {shopName}
        </Heading>
      </Row>
    </Inset>
  );
}
