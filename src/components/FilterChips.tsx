import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { size } from '@/theme/measures';

import { Chip, ChipStrip } from './Chip';

export interface Option<Value> {
  value: Value;
  title: string;
}

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a strip of chips. The strip scrolls to keep the chosen one in sight. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const offset = offsets[value];

  useEffect(() => {
    if (offset !== undefined)
      strip.current?.scrollTo({ x: offset - 2 * size.target, animated: false });
  }, [offset]);

  return (
    <ChipStrip ref={strip}>
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) => {
            // A screen that is covered by another reports its parts as having no size.
            if (layout.width > 0) setOffsets((known) => ({ ...known, [option.value]: layout.x }));
          }}
        >
          <Chip
            title={option.title}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipStrip>
  );
}
