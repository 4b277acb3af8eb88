import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ShareBar, Tap, Text, textRoom } from '../../../components/kit';
import type { Standing } from '../../../engine/people';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { colors, goldRim, maxTextScale, radius, space } from '../../../theme';
import { PersonFace } from '../PersonFace';

export const STANDING_ROW_HEIGHT = 48;
const NAME_WIDTH = 72;

interface LinkProps {
  standing: Standing;
  style: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the person's page. */
export function StandingLink({ standing: { person, place, wins, games }, ...look }: LinkProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tap
      aria-label={t('people.standing', { name: person.name, place, wins, games })}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
      {...look}
    />
  );
}

interface Props {
  standing: Standing;
  /** It shares its place with the row above. */
  tied: boolean;
  /** The rows make one card together. */
  first: boolean;
  last: boolean;
}

export function StandingRow({ standing, tied, first, last }: Props): ReactElement {
  const { person, place, wins, games } = standing;
  return (
    <StandingLink
      standing={standing}
      style={[styles.row, first && styles.first, last && styles.last]}
      pressedStyle={styles.pressed}
    >
      <Text variant="caption" center maxFontSizeMultiplier={maxTextScale.title} style={styles.place}>
        {tied ? '=' : place}
      </Text>
      <PersonFace person={person} size={32} />
      <Text
        variant="strong"
        maxFontSizeMultiplier={maxTextScale.control}
        style={[styles.name, { width: textRoom(NAME_WIDTH) }]}
      >
        {person.name}
      </Text>
      <ShareBar share={wins / games} color={colors.teal} style={styles.bar} />
      <Text variant="caption" maxFontSizeMultiplier={maxTextScale.title} style={styles.share}>
        {t('people.share', { wins, games })}
      </Text>
    </StandingLink>
  );
}

const { borderWidth: rim, borderColor } = goldRim;

const styles = StyleSheet.create({
  row: {
    minHeight: STANDING_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderLeftWidth: rim,
    borderRightWidth: rim,
    borderColor,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: rim, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  last: { borderBottomWidth: rim, borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  pressed: { backgroundColor: colors.raised },
  place: { minWidth: 18 },
  name: { flexGrow: 1, textAlign: 'left' },
  bar: { width: '28%', flexShrink: 1 },
  share: { minWidth: 54, textAlign: 'right' },
});
