import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  type ComponentProps,
  type ReactElement,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

import { Column } from './layout';
import { ScrollingContext } from './Scroller';

const PartsContext = createContext<readonly RefObject<View | null>[]>([]);

/**
 * A column that stays above the keyboard while a box inside it is typed into. Every field is one.
 * Put another around a field and what must be seen with it: its matches, its chips or a total.
 */
export function InSight({ ref, children, ...rest }: ComponentProps<typeof Column>): ReactElement {
  const outer = useContext(PartsContext);
  const own = useRef<View>(null);
  useImperativeHandle(ref, () => own.current as View, []);
  const parts = useMemo(() => [...outer, own], [outer]);
  return (
    <Column gap="close" {...rest} ref={own} collapsable={false} testID="in-sight">
      <PartsContext value={parts}>{children}</PartsContext>
    </Column>
  );
}

/** For a box: starts and stops keeping the columns around it in sight. */
export function useKeepInSight(): { start: () => void; stop: () => void } {
  const scrolling = useContext(ScrollingContext);
  const parts = useContext(PartsContext);
  const views = (): (View | null)[] => parts.map(({ current }) => current);
  return {
    // With `autoFocus`, the focus comes before the columns have their refs.
    start: () => queueMicrotask(() => scrolling?.follow(views())),
    stop: () => queueMicrotask(() => scrolling?.release(views())),
  };
}
