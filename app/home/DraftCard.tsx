import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card, Divided } from '@/components/Card';
import { useStores } from '@/hooks/useStores';

import { DraftRow } from './DraftRow';

const FIRST_DRAFTS = 3;

export function DraftCard(): ReactElement | null {
  // A phone does not freeze the screen just under the editor, where each key changes a draft.
  const isShowing = useIsFocused();
  const drafts = useStore(useStores().draft, (state) => (isShowing ? state.drafts : undefined));
  const [showsAll, setShowsAll] = useState(false);
  if (!drafts?.length) return null;
  const shown = drafts.slice(showsAll ? 0 : -FIRST_DRAFTS).reverse();
  return (
    <Card title={drafts.length === 1 ? 'Unsaved booking' : 'Unsaved bookings'}>
      <Divided>
        {shown.map((draft) => (
          <DraftRow key={draft.values.id} draft={draft} />
        ))}
      </Divided>
      {shown.length < drafts.length && (
        <Button
          kind="bare"
          title={`Show all ${drafts.length} drafts`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
