import { memo, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { useScrolling } from '@/components/Scroller';

import { CompletionCard } from './CompletionCard';
import { CustomerCard } from './customer/CustomerCard';
import { Items } from './items/Items';
import { OldBookCard } from './OldBookCard';
import { PaymentCard } from './PaymentCard';
import { ServicesCard } from './ServicesCard';
import { useLines } from './useLines';

/** Memoised, so that saving and the leave guard do not redraw the fields. */
export const EditorSections = memo(function EditorSections(): ReactElement {
  const { reveal } = useScrolling();
  const servicesCard = useRef<View>(null);
  const lines = useLines();
  return (
    <>
      <CustomerCard onRepeat={lines.repeat} />
      <Items lines={lines} onGoToServices={() => reveal(servicesCard.current)} />
      <ServicesCard ref={servicesCard} lines={lines} />
      <CompletionCard />
      <PaymentCard />
      <OldBookCard />
    </>
  );
});
