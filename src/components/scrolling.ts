import { createRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { space } from '@/theme/measures';

export interface Span {
  top: number;
  bottom: number;
}

export interface Scrolling {
  /** Scrolls this part to the top. */
  reveal: (part: View | null) => void;
  /** Keeps these parts in sight, each inside the one before it, until `release`. */
  follow: (parts: readonly (View | null)[]) => void;
  release: (parts: readonly (View | null)[]) => void;
}

/** The least scrolling that shows each span. A later span wins, and a span's top over its bottom. */
export function offsetShowing(spans: readonly Span[], offset: number, height: number): number {
  return spans.reduce((from, { top, bottom }) => {
    const margin = Math.max(0, Math.min(space.close, (height - (bottom - top)) / 2));
    return Math.max(0, Math.min(top - margin, Math.max(from, bottom + margin - height)));
  }, offset);
}

interface ScrollerWiring {
  scrolling: Scrolling;
  viewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  contentProps: { ref: Ref<View> };
}

export function createScrolling(): ScrollerWiring {
  const view = createRef<ScrollView>();
  const content = createRef<View>();
  let offset = 0;
  let height = 0;
  let followed: readonly (View | null)[] = [];
  let shown: { spans: Span[]; height: number } | undefined;

  function spanOf(part: View | null): Promise<Span> {
    // A part that has left the screen never answers, and nothing scrolls for it.
    return new Promise((resolve) => {
      if (!content.current) return;
      part?.measureLayout(content.current, (_x, top, _width, tall) =>
        resolve({ top, bottom: top + tall }),
      );
    });
  }

  function scrollTo(y: number): void {
    offset = y;
    view.current?.scrollTo({ y, animated: false });
  }

  /** Taps leave the focus in a field, so the user may have scrolled on to something else. */
  function isStillWanted(spans: Span[]): boolean {
    const field = shown?.spans.at(-1);
    if (!shown || !field) return true;
    const wasInSight = field.bottom > offset && field.top < offset + shown.height;
    return wasInSight && JSON.stringify({ spans, height }) !== JSON.stringify(shown);
  }

  async function showFollowed(): Promise<void> {
    const parts = followed;
    if (parts.length === 0) return;
    const spans = await Promise.all(parts.map(spanOf));
    if (parts !== followed || height === 0) return;
    if (isStillWanted(spans)) scrollTo(offsetShowing(spans, offset, height));
    shown = { spans, height };
  }

  return {
    scrolling: {
      reveal: (part) => {
        if (!followed.includes(part)) followed = [];
        void spanOf(part).then(({ top }) => {
          scrollTo(Math.max(0, top - space.close));
          shown = undefined;
          return showFollowed();
        });
      },
      follow: (parts) => {
        followed = parts;
        shown = undefined;
        void showFollowed();
      },
      release: (parts) => {
        if (parts.at(-1) === followed.at(-1)) followed = [];
      },
    },
    viewProps: {
      ref: view,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        offset = nativeEvent.contentOffset.y;
      },
      // `keyboardDidShow` comes before the view has shrunk, and not at all between two fields.
      onLayout: ({ nativeEvent }) => {
        height = nativeEvent.layout.height;
        void showFollowed();
      },
      onContentSizeChange: () => void showFollowed(),
    },
    contentProps: { ref: content },
  };
}
