import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface LabelProps {
  label: string;
  hint?: string;
  color?: string;
}

export function RowLabel({
  label,
  hint,
  color,
  style,
}: LabelProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  if (!hint) {
    return (
      <Text variant="strong" color={color} style={style}>
        {label}
      </Text>
    );
  }
  return (
    <View style={style}>
      <Text variant="strong" color={color}>
        {label}
      </Text>
      <Text variant="caption">{hint}</Text>
    </View>
  );
}

interface RowProps extends LabelProps {
  icon?: string;
  iconColor?: string;
  disabled?: boolean;
}

type TapRowProps = RowProps & Omit<TapProps, 'children'> & { value?: string; children: ReactNode };

function TapRow({
  label,
  hint,
  color,
  icon,
  iconColor,
  value,
  children,
  ...rest
}: TapRowProps): ReactElement {
  return (
    <Tap aria-label={[label, hint, value].filter(Boolean).join(', ')} style={styles.row} {...rest}>
      {icon && <Icon name={icon} color={iconColor ?? color ?? colors.cream} />}
      <RowLabel label={label} hint={hint} color={color} style={styles.fill} />
      {value ? <Text variant="caption">{value}</Text> : null}
      {children}
    </Tap>
  );
}

interface ToggleProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: ToggleProps): ReactElement {
  return (
    <TapRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <View style={[styles.track, value && styles.on, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </TapRow>
  );
}

export function CheckRow({ value, onChange, ...row }: ToggleProps): ReactElement {
  return (
    <TapRow role="checkbox" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <CheckMark checked={value} />
    </TapRow>
  );
}

export function RadioRow({
  chosen,
  ...row
}: RowProps & { chosen: boolean; onPress: () => void }): ReactElement {
  return (
    <TapRow role="radio" aria-checked={chosen} {...row}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={chosen ? colors.orange : colors.muted}
      />
    </TapRow>
  );
}

/** The box alone, for a row that is drawn elsewhere. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <View style={[styles.box, checked && styles.on]}>
      {checked && <Icon name="check-bold" size={18} color={colors.ink} />}
    </View>
  );
}

export function LinkRow(row: RowProps & Pick<TapRowProps, 'value' | 'onPress' | 'prepare'>): ReactElement {
  return (
    <TapRow {...row}>
      <Icon name="chevron-right" color={colors.muted} />
    </TapRow>
  );
}

const socket = {
  borderWidth: 1.5,
  borderColor: colors.secretLine,
  backgroundColor: colors.well,
  justifyContent: 'center',
} as const;

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  fill: { flex: 1, minWidth: 0 },
  track: { ...socket, width: 50, height: 30, paddingHorizontal: 3, borderRadius: radius.round },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.muted },
  knobOn: { backgroundColor: colors.text, boxShadow: '0 1px 3px rgba(0,0,0,0.4)' },
  box: { ...socket, width: 28, height: 28, alignItems: 'center', borderRadius: radius.sm },
  on: { backgroundColor: colors.orange, borderColor: colors.cream },
});
