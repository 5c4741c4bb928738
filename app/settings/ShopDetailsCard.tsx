import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { ErrorText } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { HeldFields } from '@/components/Writing';
import type { Settings } from '@/domain/schema/records';
import { saveSettings, settingsFormSchema, settingsValues } from '@/domain/settings/form';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useZodForm } from '@/hooks/useZodForm';
import { space } from '@/theme/measures';

const LENGTH_UNITS = [
  { value: 'in', title: 'Inches' },
  { value: 'cm', title: 'Centimetres' },
];

export function ShopDetailsCard({ settings }: { settings: Settings }): ReactElement {
  const form = useZodForm(settingsFormSchema, () => settingsValues(settings));
  const { control } = form;
  const guard = useLeaveGuard(form.formState.isDirty);
  const { save, saving, failure } = useSaveForm(form, {
    schema: settingsFormSchema,
    change: (_all, edited) => saveSettings(edited),
    confirmation: 'Settings saved',
    onSaved: (saved) => form.reset(settingsValues({ ...settings, ...saved })),
  });

  return (
    <Card title="Your shop">
      <HeldFields writing={saving} style={styles.fields}>
        <TextField control={control} name="shopName" label="Shop name" kind="name" />
        <TextField control={control} name="shopPhone" label="Shop phone" kind="phone" />
        <TextField control={control} name="shopAddress" label="Shop address" kind="notes" />
        <TextField
          control={control}
          name="slipFooter"
          label="Footer line"
          below={() => <Caption>The last line of every customer’s slip.</Caption>}
        />
        <TextField
          control={control}
          name="currencySymbol"
          label="Currency symbol"
          required
          below={() => <Caption>Changing it converts no amounts.</Caption>}
        />
        <ChipField control={control} name="lengthUnit" label="Measure in" options={LENGTH_UNITS} />
        <Caption>Saved measurements keep their own unit.</Caption>
        <TextField
          control={control}
          name="defaultReorderLevel"
          label="Default reorder level"
          kind="measure"
          required
          below={() => <Caption>Used for new products only.</Caption>}
        />
      </HeldFields>
      <ErrorText message={failure} />
      <Button title="Save settings" disabled={saving} onPress={save} />
      {guard.asking && <DiscardDialog onDiscard={guard.discard} onStay={guard.stay} />}
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.between } });
