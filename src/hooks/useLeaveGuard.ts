import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useWriteCount } from './useWrite';

export interface LeaveGuard {
  /** The user has tried to leave with unsaved changes, and has yet to answer. */
  asking: boolean;
  stay: () => void;
  /** Both go where the user was going. A form replaces `discard` if it has more to throw away. */
  leave: () => void;
  discard: () => void;
  /** Lets the next navigation through: call it once the changes are saved. */
  release: () => void;
}

/** Stops Back, the hardware button and the swipe from dropping unsaved changes. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();

  // An action that is dispatched again from here is not offered to this guard a second time.
  usePreventRemove(hasChanges, ({ data }) => {
    const { begun, ended } = useWriteCount.getState();
    if (released.current) navigation.dispatch(data.action);
    // "Has not been saved" would be untrue of changes that are being written.
    else if (begun === ended) setHeld(data.action);
  });

  const leave = (): void => held && navigation.dispatch(held);
  return {
    asking: held !== undefined,
    stay: () => setHeld(undefined),
    leave,
    discard: leave,
    release: () => {
      released.current = true;
    },
  };
}
