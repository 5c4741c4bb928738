import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { StepperField } from '@/components/form/StepperField';
import { useField } from '@/components/form/useField';
import { Column } from '@/components/layout';
import { ErrorText } from '@/components/Notice';
import { findRecord } from '@/domain/shop/lookup';

import { useEditor, useEditorState, useShopPart } from './editorContext';
import { LineAmount } from './LineAmount';
import type { Lines } from './useLines';

interface Props {
  line: Lines['services'][number];
  position: number;
  onRemove: () => void;
}

export function ServiceLine({ line, position, onRemove }: Props): ReactElement {
  const { control } = useEditor().form;
  const name =
    useShopPart((shop) => findRecord(shop, 'extraServices', line.serviceId)?.name) ?? 'Service';
  const { frameRef } = useField({ control, name: `services.${position}.serviceId` });
  const unavailable = useEditorState(({ estimate }) => {
    const reading = estimate.lines.services[line.id];
    return reading && 'problem' in reading && reading.field === 'serviceId' && reading.problem;
  });

  return (
    <Column ref={frameRef} collapsable={false} gap="close">
      <ErrorText message={unavailable} />
      {unavailable ? (
        <Button kind="secondary" title="Remove" label={`Remove ${name}`} onPress={onRemove} />
      ) : (
        <StepperField
          control={control}
          name={`services.${position}.quantity`}
          label={`${name} quantity`}
          noun={`${name} quantity`}
        >
          <LineAmount list="services" lineId={line.id} />
        </StepperField>
      )}
    </Column>
  );
}
