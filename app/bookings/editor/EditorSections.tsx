import { memo, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { useScrolling } from '@/components/Scroller';

import { CompletionCard } from './CompletionCard';
import { CustomerCard } from './customer/CustomerCard';
import { useEditor } from './editorContext';
import { Items } from './items/Items';
import { OldBookCard } from './OldBookCard';
import { PaymentCard } from './PaymentCard';
import { ServicesCard } from './ServicesCard';
import { useLines } from './useLines';

/** Memoised, so that saving and the leave guard do not redraw the fields. */
export const EditorSections = memo(function EditorSections(): ReactElement {
  const { control } = useEditor().form;
  const { reveal } = useScrolling();
  const servicesCard = useRef<View>(null);
  const lines = useLines();
  return (
    <>
      <CustomerCard onRepeat={lines.repeat} />
      <Items lines={lines} onGoToServices={() => reveal(servicesCard.current)} />
      <ServicesCard ref={servicesCard} lines={lines} />
      <CompletionCard />
      <Card>
        <TextField control={control} name="notes" label="Order notes" kind="notes" />
      </Card>
      <PaymentCard />
      <OldBookCard />
    </>
  );
});
