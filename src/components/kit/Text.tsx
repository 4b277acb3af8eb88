import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { textStyles, type TextVariant } from '../../theme';
import { hasRightToLeft, inReadingOrder } from './readingOrder';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  center?: boolean;
}

/** Type that is already large grows less, as the system's own titles do. */
const LARGE_TYPE = 20;

export function Text({ variant = 'body', color, center, style, children, ...rest }: Props): ReactElement {
  const rightToLeft = hasRightToLeft(children);
  return (
    <NativeText
      maxFontSizeMultiplier={textStyles[variant].fontSize >= LARGE_TYPE ? 1.5 : 2}
      style={[
        variants[variant],
        rightToLeft && styles.left,
        center && styles.center,
        color !== undefined && { color },
        style,
      ]}
      {...rest}
    >
      {rightToLeft ? inReadingOrder(children) : children}
    </NativeText>
  );
}

const variants = StyleSheet.create(textStyles);
const styles = StyleSheet.create({ left: { textAlign: 'left' }, center: { textAlign: 'center' } });
