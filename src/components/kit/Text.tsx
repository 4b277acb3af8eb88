import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { maxTextScale, textStyles, type TextVariant } from '../../theme';
import { inkStyle } from './inks';
import { hasRightToLeft, inReadingOrder } from './readingOrder';
import { useAnnouncement, useIsHushed } from './useAnnouncement';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  center?: boolean;
}

/** Type that is already large grows less, as the system's own titles do. */
const LARGE_TYPE = 20;

function wordsIn(children: ReactNode): string {
  return Children.toArray(children)
    .map((part) => (isValidElement<TextProps>(part) ? wordsIn(part.props.children) : part))
    .join('');
}

/** React Native maps `aria-live` only on a View, and only for Android. */
function LiveText({ 'aria-live': asked, ...props }: TextProps): ReactElement {
  const live = useIsHushed() ? 'off' : asked;
  const words = props['aria-label'] ?? wordsIn(props.children);
  // A bare count is news only when it changes.
  useAnnouncement(asked === 'off' ? null : words, typeof props.children === 'number' ? words : undefined);
  if (Platform.OS === 'web') return <NativeText aria-live={live} {...props} />;
  return <NativeText accessibilityLiveRegion={live === 'off' ? 'none' : live} {...props} />;
}

export function Text({ variant = 'body', color, center, style, children, ...rest }: Props): ReactElement {
  const rightToLeft = hasRightToLeft(children);
  const Drawn = rest['aria-live'] ? LiveText : NativeText;
  return (
    <Drawn
      maxFontSizeMultiplier={textStyles[variant].fontSize >= LARGE_TYPE ? maxTextScale.large : 2}
      style={[
        variants[variant],
        rightToLeft && styles.left,
        center && styles.center,
        color !== undefined && inkStyle(color),
        style,
      ]}
      {...rest}
    >
      {rightToLeft ? inReadingOrder(children) : children}
    </Drawn>
  );
}

const variants = StyleSheet.create(textStyles);
const styles = StyleSheet.create({ left: { textAlign: 'left' }, center: { textAlign: 'center' } });
