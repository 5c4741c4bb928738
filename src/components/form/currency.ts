import { createContext } from 'react';

/** The shop's currency symbol, for the fields that read money. */
export const CurrencyContext = createContext('');
