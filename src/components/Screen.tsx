import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lift, space } from '@/theme/measures';
import { palette } from '@/theme/palette';

import { useIsDialogOpen } from './BehindDialogs';
import { Header, type HeaderProps } from './Header';
import { useIsShort } from './KeyboardSpace';
import { centredColumn, Column } from './layout';
import { useScene } from './scene';
import { HeldAnswers, useIsWriting } from './Writing';

export interface ScreenProps extends HeaderProps {
  /** Pinned under the header: a search field, tabs or chips. */
  controls?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isShort = useIsShort();
  const writing = useIsWriting();
  // A dialog shows its own write.
  const isCovered = useIsDialogOpen();
  const isShown = Boolean(children);
  return (
    <View style={[isShown && styles.footer, { paddingBottom: bottom }]}>
      <HeldAnswers
        writing={writing && !isCovered}
        style={isShown && [styles.footerContent, isShort && styles.tight]}
      >
        {children}
      </HeldAnswers>
    </View>
  );
}

export function Screen({ controls, footer, children, ...header }: ScreenProps): ReactElement {
  useScene();
  const isShort = useIsShort();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Header {...header} />
      {controls && <View style={[styles.controls, isShort && styles.tight]}>{controls}</View>}
      <Column fill>{children}</Column>
      <Footer>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  controls: {
    ...centredColumn,
    gap: space.close,
    paddingHorizontal: space.gutter,
    paddingTop: space.between,
    paddingBottom: space.tight,
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: lift.footer,
  },
  footerContent: {
    ...centredColumn,
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingTop: space.close,
    paddingBottom: space.close,
  },
  tight: { gap: space.tight, paddingTop: space.tight, paddingBottom: space.tight },
});
