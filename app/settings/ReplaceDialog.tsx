import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Column, Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption, Label, Text } from '@/components/Text';
import { YesOrNo } from '@/components/YesOrNo';
import { lossesFrom, type Losses } from '@/domain/backup/losses';
import type { Backup } from '@/domain/backup/read';
import { COLLECTION_RULES } from '@/domain/shop/collections';
import { COLLECTIONS, type Shop } from '@/domain/shop/shop';
import { formatInstant } from '@/domain/values/dates';
import { countOf, groupDigits } from '@/domain/values/format';
import { joinPresent } from '@/domain/values/text';
import { size } from '@/theme/measures';

function lossWarning({ newer, changed }: Losses): string {
  return joinPresent(
    [
      newer > 0 &&
        `This would remove ${countOf(newer, 'newer booking')} that the file does not have.`,
      changed > 0 && `Later changes and payments on ${countOf(changed, 'booking')} would be lost.`,
    ],
    ' ',
  );
}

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
  const warning = useMemo(() => current && lossWarning(lossesFrom(current, shop)), [current, shop]);
  return (
    <Dialog
      title="Replace your records?"
      onDismiss={onClose}
      actions={<YesOrNo yes="Replace all data" no="Cancel" onYes={onReplace} onNo={onClose} />}
    >
      {origin !== '' && <Caption>{origin}</Caption>}
      <Warning message={warning} />
      <Column gap="tight">
        <Row aria-hidden>
          <Column style={styles.name} />
          {current && <Label style={styles.count}>Now</Label>}
          <Label style={styles.count}>File</Label>
        </Row>
        {COLLECTIONS.map((collection) => {
          const name = COLLECTION_RULES[collection].title;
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

const styles = StyleSheet.create({
  name: { flex: 1 },
  count: { minWidth: size.input, textAlign: 'right' },
});
