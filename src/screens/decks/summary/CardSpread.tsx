import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, cardShape, spreadIn } from '../../../components/cards';
import {
  Icon,
  Row,
  Tap,
  Text,
  textRoom,
  useScreenfulFirst,
  useSize,
  type PressHandlers,
} from '../../../components/kit';
import { readableSpread, RoleCardButton } from '../../../components/roles';
import type { CardCount, Role } from '../../../data/types';
import { countCards } from '../../../engine/deck';
import { roleDescription, t } from '../../../services/words';
import type { DeckDraft } from '../../../stores/builder';
import { useRoleIndex } from '../../../stores/customRoles';
import { colors, maxTextScale, space } from '../../../theme';

interface Props {
  deck: DeckDraft;
  pinnedIds: readonly string[];
  opening: (role: Role) => PressHandlers;
  /** Ends the spread with an empty place. */
  onAdd?: () => void;
}

/** The least room for a card and its description, and the card's share of it. */
const DESCRIBED = { room: 280, card: 83 };

export function CardSpread({
  deck: { roleIds, showRoleInfo },
  pinnedIds,
  opening,
  onAdd,
}: Props): ReactElement {
  const [size, measured] = useSize();
  const cards = useScreenfulFirst(countCards(roleIds, useRoleIndex()), showRoleInfo ? 6 : 16);
  const room = size?.width ?? 0;
  const width = showRoleInfo ? DESCRIBED.card : readableSpread(room).width;
  const describedWidth = showRoleInfo ? spreadIn(room, textRoom(DESCRIBED.room)).width : undefined;
  return (
    <View {...measured} role="group" aria-label={t('decks.cards')} style={styles.spread}>
      {size &&
        cards.map((card) => (
          <SpreadCard
            key={card.role.id}
            {...card}
            pinned={pinnedIds.includes(card.role.id)}
            width={width}
            describedWidth={describedWidth}
            opening={opening}
          />
        ))}
      {size && onAdd && (
        <Tap aria-label={t('decks.addCard')} onPress={onAdd} style={[cardShape(width), styles.emptyPlace]}>
          <Icon name="plus" size={28} />
          <Text variant="label" maxFontSizeMultiplier={maxTextScale.control}>
            {t('decks.add')}
          </Text>
        </Tap>
      )}
    </View>
  );
}

interface CardProps extends CardCount {
  pinned: boolean;
  width: number;
  /** With it, the description stands beside the card. */
  describedWidth: number | undefined;
  opening: (role: Role) => PressHandlers;
}

const SpreadCard = memo(function SpreadCard({ describedWidth, opening, ...face }: CardProps): ReactElement {
  const card = <RoleCardButton {...face} {...opening(face.role)} />;
  if (describedWidth === undefined) return card;
  return (
    <Row gap={space.lg} style={{ width: describedWidth }}>
      {card}
      <Text maxFontSizeMultiplier={maxTextScale.control} style={styles.description}>
        {roleDescription(face.role)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  spread: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CARD_GAP, rowGap: space.md },
  emptyPlace: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.rimBright,
  },
  description: { flex: 1, fontSize: 15, lineHeight: 20 },
});
