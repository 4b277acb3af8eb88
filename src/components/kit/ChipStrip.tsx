import type { ReactElement, ReactNode, Ref } from 'react';
import { memo } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER } from '../../theme';
import { Pill } from './Pill';

interface Props {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

/** One line of chips that runs off the screen's edge, to show that it scrolls. */
export function ChipStrip({ label, children, style, ref }: Props): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

interface ChipProps<Value> {
  label: string;
  value: Value;
  selected?: boolean;
  onPick: (value: Value) => void;
}

function ValuePill<Value>({ value, onPick, ...pill }: ChipProps<Value>): ReactElement {
  return <Pill {...pill} onPress={() => onPick(value)} />;
}

/** Given a lasting `onPick`, it is not redrawn with its strip. */
export const Chip = memo(ValuePill) as typeof ValuePill;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { gap: 6, paddingHorizontal: GUTTER, alignItems: 'center' },
});
