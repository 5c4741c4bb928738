import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Text } from '@/components/Text';
import { TextBox } from '@/components/TextBox';
import { confirmsErase } from '@/domain/settings/form';
import { confirmDone } from '@/hooks/notify';
import { useBackupState } from '@/hooks/useBackupState';
import { useLongTask } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';
import { whileWriting } from '@/hooks/useWrite';

const WORDS = { title: 'Erasing', failure: 'Could not erase. Nothing was changed.' };

/** Its own component, so that the typed text lives inside the dialog's portal. */
function EraseForm({ onClose }: { onClose: () => void }): ReactElement {
  const { wholeShop } = useStores();
  const { busy, failure, run } = useLongTask();
  const [typed, setTyped] = useState('');

  function erase(): void {
    run(WORDS, async () => {
      await whileWriting(() => wholeShop.erase());
      confirmDone('All data erased');
      onClose();
    });
  }

  return (
    <>
      <FieldFrame label="Type ERASE" error={failure}>
        <TextBox
          label="Type ERASE"
          value={typed}
          autoCapitalize="characters"
          autoFocus
          onChangeText={setTyped}
        />
      </FieldFrame>
      <ButtonRow>
        <Button kind="secondary" title="Cancel" disabled={busy} onPress={onClose} />
        <Button
          kind="danger"
          title="Erase"
          disabled={busy || !confirmsErase(typed)}
          onPress={erase}
        />
      </ButtonRow>
    </>
  );
}

export function EraseData({ title }: { title: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  const hasFolder = useBackupState().history?.folder !== undefined;
  const close = (): void => setAsking(false);
  return (
    <>
      <Button kind="danger" title={title} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title="Erase everything?" onDismiss={close}>
          <Text tone="softInk">
            Every booking, customer, price and product on this phone is removed for good. Only an
            exported file can bring them back.
          </Text>
          {hasFolder && (
            <Text tone="softInk">
              Daily backups stop. The files already in their folder stay there.
            </Text>
          )}
          <EraseForm onClose={close} />
        </Dialog>
      )}
    </>
  );
}
