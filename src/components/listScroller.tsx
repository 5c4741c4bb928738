/** On a phone FlashList keeps its own scroll view. */
export const ListScroller = undefined;
