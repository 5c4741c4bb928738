import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * Holds one row of a FlashList. A row's size can be reported after a search has removed the row, and
 * the list would then throw "index out of bounds".
 */
export function ListCell({ onLayout, ...rest }: ComponentPropsWithRef<typeof View>): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => latest.current?.(event)} />;
}
