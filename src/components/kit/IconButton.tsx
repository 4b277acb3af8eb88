import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { chosenRim, colors, goldRim, radius, TOUCH } from '../../theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: string;
  label: string;
  active?: boolean;
  /** Without the rimmed disc, for use inside a row. */
  bare?: boolean;
  color?: string;
}

export function IconButton({ icon, label, active, bare, color, style, ...rest }: Props): ReactElement {
  const restingColor = bare ? colors.muted : colors.text;
  return (
    <Tap
      aria-label={label}
      style={[styles.target, !bare && styles.disc, active && chosenRim, style]}
      {...rest}
    >
      <Icon name={icon} color={color ?? (active ? colors.orange : restingColor)} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { ...goldRim, backgroundColor: colors.surface },
});
