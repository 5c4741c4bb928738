import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { paperAsText } from '@/domain/papers/asText';
import type { Paper } from '@/domain/papers/paper';
import { confirmDone, reportProblem } from '@/hooks/notify';
import { useStores } from '@/hooks/useStores';

interface Props {
  paper: Paper;
  onClose: () => void;
}

/** What Share offers in a browser that cannot share. */
export function NoShareSheet({ paper, onClose }: Props): ReactElement {
  const { outlets, shareFile } = useStores();
  const text = paperAsText(paper);

  function copy(): void {
    outlets.copyText?.(text).then(
      () => {
        confirmDone('Text copied');
        onClose();
      },
      () => reportProblem('This browser would not copy the text. Save it instead'),
    );
  }

  function save(): void {
    shareFile({ name: `${paper.fileName}.txt`, mediaType: 'text/plain', text }).then(onClose, () =>
      reportProblem('Could not make the file'),
    );
  }

  return (
    <Dialog
      title="This browser cannot share"
      onDismiss={onClose}
      actions={
        <>
          <ButtonRow>
            <Button kind="outlined" title="Save as text" onPress={save} />
            <Button title="Copy text" onPress={copy} />
          </ButtonRow>
          <Button kind="bare" title="Close" onPress={onClose} />
        </>
      }
    >
      <Text tone="softInk">
        Copy the text and paste it where you need it, or save it as a file.
      </Text>
    </Dialog>
  );
}
