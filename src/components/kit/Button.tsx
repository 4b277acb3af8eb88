import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonFace, type ButtonLook } from './ButtonFace';
import { Tap, type TapProps } from './Tap';

interface Props extends ButtonLook, Omit<TapProps, 'children'> {
  /** Its share of a row. */
  flex?: number;
}

export function Button(props: Props): ReactElement {
  const { label, detail, tone, icon, iconOnly, small, oneLine, snug, flex, style, disabled, ...rest } = props;
  const look = { label, detail, tone: disabled ? 'quiet' : tone, icon, iconOnly, small, oneLine } as const;
  return (
    <Tap
      aria-label={label}
      accessibilityHint={detail}
      style={[flex !== undefined && { flex }, style]}
      pressedStyle={styles.pressed}
      disabled={disabled}
      {...rest}
    >
      {({ pressed }) => <ButtonFace {...look} snug={snug ?? flex !== undefined} pressed={pressed} />}
    </Tap>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.88 } });
