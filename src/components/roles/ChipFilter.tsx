import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';
import { Pill } from '../kit';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null lets everything through. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A row of chips of which at most one is on; a second tap turns it off. */
export function ChipFilter<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { gap: 6, paddingHorizontal: GUTTER },
});
