import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** The user has tried to leave with unsaved changes, and has yet to answer. */
  asking: boolean;
  stay: () => void;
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
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    asking: held !== undefined,
    stay: () => setHeld(undefined),
    discard: () => held && navigation.dispatch(held),
    release: () => {
      released.current = true;
    },
  };
}
