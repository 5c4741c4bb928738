import { forwardRef, type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/**
 * A browser reports a scroll once more when it ends. If a tap has covered the list by then, the
 * offset reads 0, and the user would come back to a blank list.
 */
export const ListScroller = forwardRef(function ListScroller(
  { onScroll, ...rest }: ScrollViewProps,
  ref: Ref<ScrollView>,
): ReactElement {
  return (
    <ScrollView
      {...rest}
      ref={ref}
      // So that a keyboard can scroll rows that hold no control.
      tabIndex={0}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
});
