import { useContext, type ReactElement } from 'react';

import { measureAsRead, moneyAsRead } from '@/domain/values/asRead';

import { Warning } from '../Notice';
import { CurrencyContext } from './currency';

/** Says how a number will be saved, where that differs from how it was typed. */
export function AsRead({
  kind,
  typed,
}: {
  kind: 'money' | 'measure';
  typed: string;
}): ReactElement {
  const symbol = useContext(CurrencyContext);
  const read = kind === 'money' ? moneyAsRead(typed, symbol) : measureAsRead(typed);
  return <Warning message={read && `Read as ${read}`} />;
}
