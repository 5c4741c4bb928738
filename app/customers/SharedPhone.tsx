import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column, Row } from '@/components/layout';
import { Warning } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import type { Customer } from '@/domain/schema/records';
import { joinPresent } from '@/domain/values/text';

interface ListProps {
  customers: readonly Customer[];
  verb: 'Use' | 'Open';
  onChoose: (customer: Customer) => void;
}

export function SharedPhoneList({ customers, verb, onChoose }: ListProps): ReactElement | null {
  if (customers.length === 0) return null;
  return (
    <Column gap="close">
      <Warning message="This phone is already saved for:" />
      {customers.map((customer) => (
        <Row key={customer.id}>
          <Column fill>
            <Text as="strong">{customer.name}</Text>
            <Caption as="smallFigure">{joinPresent([customer.phone, customer.altPhone])}</Caption>
          </Column>
          <Column>
            <Button
              kind="outlined"
              title={verb}
              label={`${verb} ${customer.name}`}
              onPress={() => onChoose(customer)}
            />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

interface DialogProps extends ListProps {
  onSaveAnyway: () => void;
  onClose: () => void;
}

/** Families share phones, so a shared one is a question and never an error. */
export function SharedPhoneDialog({
  customers,
  verb,
  onChoose,
  onSaveAnyway,
  onClose,
}: DialogProps): ReactElement {
  function closeThen(action: () => void): void {
    onClose();
    action();
  }
  return (
    <Dialog
      title="Same phone number"
      onDismiss={onClose}
      actions={
        <ButtonRow>
          <Button kind="secondary" title="Keep editing" onPress={onClose} />
          <Button title="Save anyway" onPress={() => closeThen(onSaveAnyway)} />
        </ButtonRow>
      }
    >
      <SharedPhoneList
        customers={customers}
        verb={verb}
        onChoose={(customer) => closeThen(() => onChoose(customer))}
      />
    </Dialog>
  );
}
