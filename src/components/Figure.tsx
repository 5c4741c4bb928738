import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/palette';

import { Column, Row } from './layout';
import { Caption, Label, Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  large?: boolean;
  /** A label in small letters, where a line has no room for capitals. */
  narrow?: boolean;
  /** The value goes under the label, not opposite it, and both keep to this side. */
  stacked?: 'left' | 'right';
}

/** A label and its figure, which are read out as one: "Balance ₹560". */
export function Figure({ label, value, tone, large, narrow, stacked }: Props): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles[stacked ?? 'inline']}
    >
      {stacked || narrow ? <Caption>{label} </Caption> : <Label>{label} </Label>}
      <Text as={large ? 'figure' : 'amount'} tone={tone}>
        {value}
      </Text>
    </Column>
  );
}

/** A line of a bill: its name over how it is worked out, and its amount opposite. */
export function BillLine({
  name,
  detail,
  amount,
}: {
  name: string;
  detail: string;
  amount: string;
}): ReactElement {
  return (
    <Row gap="between">
      <Column fill>
        <Text as="strong">{name}</Text>
        {detail !== '' && <Caption>{detail}</Caption>}
      </Column>
      <Text as="amount" style={styles.whole}>
        {amount}
      </Text>
    </Row>
  );
}

/** A label with the user's own words beside it. Nothing is drawn without them. */
export function Fact({
  label,
  text,
}: {
  label: string;
  text: string | undefined;
}): ReactElement | null {
  return text ? (
    <Row gap="between" style={styles.fact}>
      <Caption style={styles.factLabel}>{label} </Caption>
      <Text style={styles.factText}>{text}</Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  left: { maxWidth: '100%' },
  right: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
  whole: { flexShrink: 0 },
  fact: { alignItems: 'baseline' },
  factLabel: { flex: 2 },
  factText: { flex: 3 },
});
