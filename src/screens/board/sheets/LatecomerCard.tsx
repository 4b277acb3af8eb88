import { useState, type ReactElement, type ReactNode } from 'react';
import { RoleCard } from '../../../components/cards';
import { Notice, Pill, Row, Section, Sheet, Text, textRoom } from '../../../components/kit';
import { boxNote, RolePicker } from '../../../components/roles';
import { EMBLEMS } from '../../../data/emblems';
import type { Role } from '../../../data/types';
import type { Game } from '../../../engine';
import { signed, withoutBox, type Collection } from '../../../engine/deck';
import { cardsAtTable, flawOf } from '../../../engine/latecomer';
import { countOf } from '../../../engine/lists';
import { inNameOrder, roleDescription, roleName, t } from '../../../services/words';
import { useCollection } from '../../../stores/collection';
import { colors, space } from '../../../theme';

const CARD_WIDTH = 88;
const MOST_CARDS = 3;

interface Props {
  game: Game;
  suggested: readonly Role[];
  role: Role | undefined;
  onChange: (role: Role) => void;
  /** Further warnings. */
  children: ReactNode;
}

/** The cards that this game can draw on. */
export function useSpareCards({ setup }: Game): Collection {
  const owned = useCollection();
  return setup.mode === 'noCards' ? withoutBox(owned) : owned;
}

export function LatecomerCard({ game, suggested, role, onChange, children }: Props): ReactElement {
  const collection = useSpareCards(game);
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Role>();
  const cards =
    picked && !suggested.includes(picked) ? [...suggested.slice(0, MOST_CARDS - 1), picked] : suggested;
  const flaw = role && flawOf(game, role);

  function shortage(card: Role): string | undefined {
    return boxNote(card, countOf(cardsAtTable(game), card.id) + 1, collection);
  }

  function noteOn(card: Role): string | undefined {
    const own = flawOf(game, card);
    return shortage(card) ?? (own ? t(`latecomer.flaw.${own}`) : undefined);
  }

  function pick(card: Role): void {
    setPicked(card);
    onChange(card);
    setPicking(false);
  }

  return (
    <Section
      title={t('latecomer.card')}
      hint={picked ? undefined : t(cards.length > 0 ? 'latecomer.suggested' : 'latecomer.noneSuggested')}
    >
      <Row wrap gap={space.md} role="radiogroup" aria-label={t('latecomer.card')}>
        {cards.map((card) => (
          <RoleCard
            key={card.id}
            role={card}
            width={textRoom(CARD_WIDTH)}
            ariaRole="radio"
            aria-label={roleName(card)}
            aria-checked={card === role}
            chosen={card === role}
            onPress={() => onChange(card)}
          />
        ))}
      </Row>
      {children}
      <Notice tone="warning" text={flaw && t(`latecomer.warning.${flaw}`, { role })} />
      <Notice tone="warning" text={role && shortage(role)} />
      {role && <Text variant="caption">{roleDescription(role)}</Text>}
      <Pill
        label={t('latecomer.otherCard')}
        icon={EMBLEMS.cards}
        iconColor={colors.cream}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet fill title={t('latecomer.otherCard')} onClose={() => setPicking(false)}>
          <RolePicker
            roles={inNameOrder(collection.offered.filter(({ id }) => game.roles.has(id)))}
            selectedId={role?.id}
            detailOf={({ weight }) => signed(weight)}
            noteOf={noteOn}
            onPick={pick}
          />
        </Sheet>
      )}
    </Section>
  );
}
