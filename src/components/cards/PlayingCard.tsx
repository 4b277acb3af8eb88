import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, shaded, tints, type TintName } from '../../theme';
import { Icon, Tap, type PressHandlers } from '../kit';
import { cardShape, isOrnate, layOutFace } from './measures';
import { Ornament } from './Ornament';

export interface PlayingCardProps extends AccessibilityProps, Partial<PressHandlers> {
  /** All else is sized by it, the words too: for larger text, make the card wider. */
  width: number;
  tint: TintName;
  icon?: string;
  title?: string;
  /** A small line under the title. */
  caption?: string;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  /** Marks for its corners, or a face of your own in place of an emblem. */
  children?: ReactNode;
}

/** Any gold-rimmed card: a role, a yes or no, a number. A small one is one view and two texts. */
export function PlayingCard({
  width,
  tint,
  icon,
  title,
  caption,
  onPress,
  disabled,
  style,
  children,
  ...rest
}: PlayingCardProps): ReactElement {
  const shape = cardShape(width);
  const ornate = isOrnate(width);
  const { emblem, foot, ...lines } = layOutFace(width, title, caption);
  const { ink } = tints[tint];
  const look = [styles.card, grounds[tint], ornate && styles.ornate, shape, { paddingBottom: foot }, style];
  const face = (
    <>
      {ornate && <Ornament color={ink} focus={(emblem.top + emblem.size / 2) / shape.height} />}
      {icon !== undefined && (
        <Icon name={icon} size={emblem.size} color={ink} style={{ marginTop: emblem.top }} />
      )}
      {lines.title && (
        <Text
          allowFontScaling={false}
          style={[
            styles.words,
            styles.first,
            !lines.caption && styles.last,
            ornate && styles.display,
            lines.title,
          ]}
        >
          {title}
        </Text>
      )}
      {lines.caption && (
        <Text allowFontScaling={false} style={[styles.words, styles.last, lines.caption, { color: ink }]}>
          {caption}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} disabled={disabled} style={look} {...rest}>
      {face}
    </Tap>
  ) : (
    <View style={look} {...rest}>
      {face}
    </View>
  );
}

const grounds = StyleSheet.create(
  Object.fromEntries(Object.entries(tints).map(([name, tint]) => [name, shaded(tint)])),
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderColor: colors.brass },
  ornate: { borderColor: colors.cream, boxShadow: '0 8px 24px rgba(0,0,0,0.45)' },
  words: { fontFamily: fonts.strong, color: colors.text, textAlign: 'center' },
  first: { marginTop: 'auto' },
  last: { marginBottom: 'auto' },
  display: { fontFamily: fonts.display },
});
