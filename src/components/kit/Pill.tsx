import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, goldRim, maxTextScale, radius, space, TOUCH } from '../../theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  icon?: string;
  iconColor?: string;
  /** Makes it a chip that is on or off. */
  selected?: boolean;
}

export function Pill({ label, icon, iconColor, selected, style, ...rest }: Props): ReactElement {
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      style={[styles.pill, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={selected ? colors.ink : iconColor} />}
      <Text
        variant="label"
        color={selected ? colors.ink : undefined}
        maxFontSizeMultiplier={maxTextScale.control}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

interface TagProps {
  label: string;
  icon?: string;
  color?: string;
}

/** A small fact that can't be tapped. */
export function Tag({ label, icon, color = colors.soft }: TagProps): ReactElement {
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const capsule = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
  maxWidth: '100%',
} as const;

const styles = StyleSheet.create({
  pill: {
    ...capsule,
    ...goldRim,
    minHeight: TOUCH,
    minWidth: TOUCH,
    gap: 6,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.orange, borderColor: colors.cream },
  tag: {
    ...capsule,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    backgroundColor: colors.secret,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
