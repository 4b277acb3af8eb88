import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoleCard } from '../../../components/cards';
import { cardStyle, Notice, Tap, Text, textRoom } from '../../../components/kit';
import { BUNDLED_ROLES, roleOf } from '../../../data/catalog';
import type { ReadyMadeDeck } from '../../../data/readyMadeDecks';
import { t } from '../../../services/words';
import { colors, space, tints } from '../../../theme';

interface Props {
  deck: ReadyMadeDeck;
  note: string | null;
  /** Without it, the deck is locked. */
  onPress?: () => void;
}

/** The lead card comes last, to lie on top. */
const FAN = [
  { card: 1, width: 44, place: { left: 4, top: 22, transform: [{ rotate: '-16deg' }] } },
  { card: 2, width: 44, place: { right: 4, top: 22, transform: [{ rotate: '16deg' }] } },
  { card: 0, width: 54, place: { left: 35, top: 6 } },
];

const Picture = memo(function Picture({
  deck,
  locked,
}: {
  deck: ReadyMadeDeck;
  locked: boolean;
}): ReactElement {
  const roles = [...new Set(deck.cards)].map((id) => roleOf(BUNDLED_ROLES, id));
  const glow = !locked && { boxShadow: `0 0 28px 6px ${tints[roles[0]!.team].top}` };
  return (
    <View aria-hidden style={styles.picture}>
      {FAN.map(({ card, width, place }) => (
        <RoleCard
          key={card}
          role={roles[card]!}
          width={width}
          tint={locked ? 'dead' : undefined}
          style={[styles.card, place, card === 0 && glow]}
        />
      ))}
    </View>
  );
});

export function ReadyMadeTile({ deck, note, onPress }: Props): ReactElement {
  const name = t(`readyMade.${deck.id}.name`);
  const pitch = t(`readyMade.${deck.id}.pitch`);
  const reason = t(`readyMade.${deck.id}.reason`);
  const face = (
    <>
      <Picture deck={deck} locked={!onPress} />
      <View style={[styles.words, { flexBasis: textRoom(130) }]}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color={colors.soft}>
          {pitch}
        </Text>
        {onPress && (
          <Text variant="caption" color={colors.cream}>
            {reason}
          </Text>
        )}
        <Notice tone="info" text={note} />
      </View>
    </>
  );
  if (!onPress) return <View style={[cardStyle, styles.tile, styles.locked]}>{face}</View>;
  return (
    <Tap
      aria-label={t('readyMade.tile', { name, pitch, reason })}
      accessibilityHint={note ?? undefined}
      onPress={onPress}
      style={[cardStyle, styles.tile]}
    >
      {face}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md, padding: space.md },
  locked: { borderColor: colors.line, backgroundColor: colors.well },
  picture: { width: 124, height: 88 },
  card: { position: 'absolute' },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
