import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column, Row } from '@/components/layout';
import { Caption, Label, Text } from '@/components/Text';
import type { Backup } from '@/domain/backup/read';
import type { Collection, Shop } from '@/domain/shop/shop';
import { formatInstant } from '@/domain/values/dates';
import { groupDigits } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';

const ROWS: [Collection, string][] = [
  ['bookings', 'Bookings'],
  ['customers', 'Customers'],
  ['garmentTypes', 'Garment types'],
  ['stitchingPackages', 'Packages'],
  ['extraServices', 'Services'],
  ['products', 'Products'],
  ['stockEntries', 'Stock entries'],
];

interface Props {
  backup: Backup;
  current?: Shop;
  onReplace: () => void;
  onClose: () => void;
}

/** What a checked file holds, against what it would replace. */
export function ReplaceDialog({
  backup: { shop, exportedAt },
  current,
  onReplace,
  onClose,
}: Props): ReactElement {
  const origin = joinPresent(
    [shop.settings.shopName, exportedAt && `exported ${formatInstant(exportedAt)}`],
    ', ',
  );
  return (
    <Dialog
      title="Replace your records?"
      onDismiss={onClose}
      actions={
        <ButtonRow>
          <Button kind="secondary" title="Cancel" onPress={onClose} />
          <Button kind="danger" title="Replace all data" onPress={onReplace} />
        </ButtonRow>
      }
    >
      {origin !== '' && <Caption>{origin}</Caption>}
      <Column gap="tight">
        <Row aria-hidden>
          <Column style={styles.name} />
          {current && <Label style={styles.count}>Now</Label>}
          <Label style={styles.count}>File</Label>
        </Row>
        {ROWS.map(([collection, name]) => {
          const now = current && groupDigits(current[collection].length);
          const inFile = groupDigits(shop[collection].length);
          return (
            <Row
              key={name}
              accessible
              role="group"
              aria-label={`${name}: ${joinPresent([now && `${now} now`, `${inFile} in the file`], ', ')}`}
            >
              <Text style={styles.name}>{name}</Text>
              {now && (
                <Text as="amount" tone="softInk" style={styles.count}>
                  {now}
                </Text>
              )}
              <Text as="amount" style={styles.count}>
                {inFile}
              </Text>
            </Row>
          );
        })}
      </Column>
      <Text tone="softInk">
        Everything on this phone is replaced by the file. This cannot be undone.
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ name: { flex: 3 }, count: { flex: 2, textAlign: 'right' } });
