import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER } from '../../theme';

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

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { gap: 6, paddingHorizontal: GUTTER, alignItems: 'center' },
});
