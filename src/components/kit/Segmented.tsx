import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, maxTextScale, radius, space, TOUCH } from '../../theme';
import { RowLabel } from './Rows';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  hint?: string;
  hideLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  hint,
  hideLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  // Short labels get equal shares, and a long one still takes what it needs.
  const share = { minWidth: `${Math.floor(88 / options.length)}%` } as const;
  return (
    <View style={!hideLabel && styles.labeled}>
      {!hideLabel && <RowLabel label={label} hint={hint} />}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, share, chosen && styles.chosen]}
            >
              <Text
                variant="label"
                center
                maxFontSizeMultiplier={maxTextScale.control}
                color={chosen ? colors.ink : colors.soft}
              >
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labeled: { gap: space.sm, paddingVertical: 10 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: 13,
  },
  chosen: { backgroundColor: colors.orange, boxShadow: 'inset 0 14px 14px -8px rgba(255,225,170,0.6)' },
});
