import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { findRecord } from '@/domain/shop/lookup';
import { useShop } from '@/hooks/useStores';
import { space } from '@/theme/measures';

import { useEditor, type ItemPlace } from '../editorContext';
import { ItemSheet } from './ItemSheet';

/** Offered once the item has a garment, since the garment decides what is measured. */
export function MeasurementsButton(place: ItemPlace): ReactElement | null {
  const { control } = useEditor().form;
  const typeId = useWatch({ control, name: `items.${place.position}.garmentTypeId`, exact: true });
  const type = findRecord(useShop(), 'garmentTypes', typeId);
  const [isOpen, setOpen] = useState(false);
  if (!type) return null;
  return (
    <View style={styles.overhanging}>
      <Chip icon="measure" title="Measurements…" onPress={() => setOpen(true)} />
      {isOpen && <ItemSheet {...place} type={type} onClose={() => setOpen(false)} />}
    </View>
  );
}

// It stands in the item's heading, and reaches into the padding so that the card grows no taller.
const styles = StyleSheet.create({
  overhanging: { maxWidth: '100%', marginVertical: -space.close },
});
