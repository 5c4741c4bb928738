import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Freeze } from 'react-freeze';

function WhileFocused({ children }: { children: ReactElement }): ReactElement {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}

/** A browser ignores `freezeOnBlur`, and a covered list would measure its rows as empty. */
export function frozenOffScreen({ children }: { children: ReactElement }): ReactElement {
  return <WhileFocused>{children}</WhileFocused>;
}
