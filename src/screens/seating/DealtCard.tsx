import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlayingCard, RoleCard } from '../../components/cards';
import { Tap, Text } from '../../components/kit';
import { rolePage } from '../../components/roles';
import { EMBLEMS } from '../../data/emblems';
import type { Role } from '../../data/types';
import { cardName, t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { colors, fitText, space, TOUCH } from '../../theme';
import { chooseToSwap, useCardSwap } from './cardSwap';

interface Props {
  seat: number;
  role: Role;
  /** Whether its holder has been shown it on the phone. Such a card lies face down. */
  seen: boolean | undefined;
}

const WIDTH = 38;
/** The least width that a row gives a card and its name. */
export const DEALT_CARD_ROOM = 146;
const NAME_ROOM = { width: DEALT_CARD_ROOM - WIDTH - space.sm, lines: 5, largest: 15, smallest: 12 };

/** One card of the deal. A tap reads about it, shows it to its holder, or chooses it for a swap. */
export function DealtCard({ seat, role, seen }: Props): ReactElement {
  const faceDown = useCardSwap(({ open }) => seen !== undefined && !open);
  const chosen = useCardSwap(({ first }) => first === seat);
  const number = seat + 1;
  const [name, spoken] = faceDown
    ? [
        t(seen ? 'seating.seen' : 'seating.notSeen'),
        t(seen ? 'seating.cardSeen' : 'seating.cardNotSeen', { number }),
      ]
    : [cardName(role), t('seating.dealtCard', { number, role })];
  const { fontSize } = fitText(name, NAME_ROOM);

  function press(): void {
    if (useCardSwap.getState().open) void chooseToSwap(seat);
    else if (faceDown) useSeating.getState().walkTo(seat);
    else rolePage.open(role);
  }

  return (
    <Tap aria-label={spoken} onPress={press} style={styles.card}>
      {faceDown ? (
        <PlayingCard width={WIDTH} tint="back" icon={seen ? 'check-bold' : EMBLEMS.moon} />
      ) : (
        <RoleCard role={role} width={WIDTH} chosen={chosen} style={chosen && styles.lifted} />
      )}
      <Text variant="strong" color={chosen ? colors.orange : undefined} style={[styles.words, { fontSize }]}>
        <Text variant="caption">{t('seating.cardNumber', { number })}</Text>
        {`\n${name}`}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lifted: { transform: [{ rotate: '-8deg' }, { scale: 1.08 }] },
  words: { flexShrink: 1, minWidth: 0, lineHeight: 19 },
});
