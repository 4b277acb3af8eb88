import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ShareBar, Tap, Text, textRoom } from '../../../components/kit';
import type { Standing } from '../../../engine/people';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { readFigures } from '../../../stores/people';
import { colors, goldRim, maxTextScale, radius, space } from '../../../theme';
import { PersonFace } from '../PersonFace';

export const STANDING_ROW_HEIGHT = 48;
const NAME_WIDTH = 72;
const PLACE_WIDTH = 36;
const FACE = 32;
const SHARE_WIDTH = 58;

interface LinkProps {
  standing: Standing;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the person's page. Their name is its only word, and so the one for voice control: draw the rest over it. */
export function StandingLink({ standing: { person, place, wins, games }, ...look }: LinkProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tap
      aria-label={t('people.standing', { name: person.name, place, wins, games })}
      prepare={() => void readFigures((figures) => figures.rolesOf(person))}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
      pressedStyle={styles.pressed}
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
    <View style={styles.frame}>
      <StandingLink standing={standing} style={[styles.row, first && styles.first, last && styles.last]}>
        <Text
          variant="strong"
          maxFontSizeMultiplier={maxTextScale.control}
          style={[styles.name, { width: textRoom(NAME_WIDTH) }]}
        >
          {person.name}
        </Text>
        <ShareBar share={wins / games} color={colors.teal} style={styles.bar} />
      </StandingLink>
      <View aria-hidden style={styles.over}>
        <Text variant="caption" center maxFontSizeMultiplier={maxTextScale.title} style={styles.place}>
          {tied ? '=' : place}
        </Text>
        <PersonFace person={person} size={FACE} />
        <Text variant="caption" maxFontSizeMultiplier={maxTextScale.title} style={styles.share}>
          {t('people.share', { wins, games })}
        </Text>
      </View>
    </View>
  );
}

const { borderWidth: rim, borderColor } = goldRim;

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  row: {
    minHeight: STANDING_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: PLACE_WIDTH + FACE + space.sm,
    paddingRight: space.sm + SHARE_WIDTH + space.md,
    borderLeftWidth: rim,
    borderRightWidth: rim,
    borderColor,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: rim, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  last: { borderBottomWidth: rim, borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  pressed: { backgroundColor: colors.raised },
  over: {
    position: 'absolute',
    left: rim,
    right: rim + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  place: { width: PLACE_WIDTH },
  name: { flexGrow: 1, textAlign: 'left' },
  bar: { width: '28%', flexShrink: 1 },
  share: { width: SHARE_WIDTH, marginLeft: 'auto', textAlign: 'right' },
});
