import { memo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip, ChipStrip } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Warning } from '@/components/Notice';
import { dueDateChoices, dueDateWarning, trialDateWarning } from '@/domain/editor/dueDate';

import { useEditor, useDates } from './editorContext';

export const CompletionCard = memo(function CompletionCard(): ReactElement {
  const { control } = useEditor().form;
  const dates = useDates();

  function underDueDate(chosen: string, choose: (day: string) => void): ReactElement {
    return (
      <>
        <Warning message={dueDateWarning(dates)} />
        <ChipStrip>
          {dueDateChoices(dates.today).map(({ label, day }) => (
            <Chip key={label} title={label} selected={day === chosen} onPress={() => choose(day)} />
          ))}
        </ChipStrip>
      </>
    );
  }

  return (
    <Card title="Completion and notes">
      <DateField control={control} name="dueDate" label="Due date" required below={underDueDate} />
      <DateField control={control} name="dueTime" label="Due time" mode="time" />
      <DateField
        control={control}
        name="trialDate"
        label="Trial date"
        below={(trialDate) => <Warning message={trialDateWarning(trialDate, dates)} />}
      />
      <TextField control={control} name="completionNotes" label="Completion notes" kind="notes" />
      <TextField control={control} name="notes" label="Order notes" kind="notes" />
    </Card>
  );
});
