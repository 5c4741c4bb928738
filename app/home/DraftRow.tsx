import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Column } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { describeDraft, type Draft } from '@/domain/editor/drafts';
import { useShop, useStores } from '@/hooks/useStores';

import { useRoutes } from '../routes';

export function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const routes = useRoutes();
  const stores = useStores();
  const [asking, setAsking] = useState(false);
  const { title, detail } = describeDraft(draft, useShop());
  const { id, isEdit } = draft.values;

  function resume(): void {
    if (isEdit) routes.navigate('EditBooking', { id, resumeDraft: true });
    else routes.navigate('NewBooking', { draftId: id });
  }

  return (
    <Column role="group" aria-label={title} gap="close">
      <Column>
        <Text as="strong" numberOfLines={2}>
          {title}
        </Text>
        <Caption numberOfLines={2}>{detail}</Caption>
      </Column>
      <ButtonRow>
        <Button kind="secondary" title="Discard" onPress={() => setAsking(true)} />
        <Button kind="outlined" title="Resume draft" onPress={resume} />
      </ButtonRow>
      {asking && (
        <ConfirmDialog
          title="Discard this draft?"
          message={`${title}\n${detail}\nWhat was entered in it will be lost.`}
          yes="Discard"
          no="Keep it"
          onYes={() => stores.draft.drop(id)}
          onNo={() => setAsking(false)}
        />
      )}
    </Column>
  );
}
