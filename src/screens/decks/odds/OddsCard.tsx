import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Card,
  Divider,
  Icon,
  LikelySheet,
  Notice,
  Pill,
  Row,
  SheetSlot,
  Tap,
  Text,
  textRoom,
  useSheetSwitch,
} from '../../../components/kit';
import { useSimulation } from '../../../components/odds/useSimulation';
import {
  canJudge,
  expectedDays,
  winShares,
  type SimulatedDeck,
  type SimulatedGame,
} from '../../../engine/bots';
import {
  deckBalance,
  deckNotes,
  estimatedLean,
  FAIR_LEAN,
  isOftenWonAlone,
  measuredLean,
  rolesOf,
  signed,
  verdictOn,
  type Collection,
} from '../../../engine/deck';
import { phrase, type Phrase } from '../../../engine/messages';
import { t, words } from '../../../services/words';
import type { DeckDraft } from '../../../stores/builder';
import { GAMES_TO_JUDGE } from '../../../stores/simulations';
import { colors, TOUCH } from '../../../theme';
import { AboutOddsSheet } from './AboutOddsSheet';
import { EvenOutSheet } from './EvenOutSheet';
import { OddsBar } from './OddsBar';
import { useSimulatedDeck } from './useSimulatedDeck';

interface Props {
  deck: DeckDraft;
  collection: Collection;
  warning?: Phrase | null;
  /** Shown if the deck turns out uneven. */
  advice?: Phrase | null;
  onEven: (changes: Partial<DeckDraft>) => void;
}

/** A heading with the balance, the odds if the deck can start, and any notes. */
export function OddsCard(props: Props): ReactElement {
  const { deck, collection, warning } = props;
  const simulated = useSimulatedDeck(deck);
  const balance = deckBalance(deck.roleIds, collection.index);
  const notes = [...(warning ? [warning] : []), ...deckNotes(deck.roleIds, collection)].map(words);
  return (
    <Card style={[styles.card, simulated && notes.length === 0 && styles.endsInButtons]}>
      <Row wrap style={styles.heading}>
        <Text variant="eyebrow" role="heading" aria-level={2} style={styles.title}>
          {t(simulated ? 'odds.title' : 'odds.none')}
        </Text>
        {balance !== deck.targetBalance && (
          <Text variant="caption">{t('decks.targetIs', { target: signed(deck.targetBalance) })}</Text>
        )}
        <Row accessible role="img" aria-label={t('decks.balanceIs', { balance: signed(balance) })} gap={6}>
          <Text variant="caption">{t('decks.balance')}</Text>
          <Text variant="heading">{signed(balance)}</Text>
        </Row>
      </Row>
      {simulated && <Odds {...props} simulated={simulated} />}
      {notes.length > 0 && <Divider />}
      {notes.map((note) => (
        <Notice key={note} tone="warning" text={note} />
      ))}
    </Card>
  );
}

function verdictOf(games: readonly SimulatedGame[]): Phrase {
  return games.length < GAMES_TO_JUDGE ? phrase('odds.tooEarly') : verdictOn(winShares(games));
}

/** The only part that is drawn again as games finish. */
function Odds({
  deck,
  collection,
  advice,
  onEven,
  simulated,
}: Props & { simulated: SimulatedDeck }): ReactElement {
  const games = useStore(useSimulation(simulated), (simulation) => simulation.games);
  const about = useSheetSwitch();
  const evenOut = useSheetSwitch();
  const cards = rolesOf(deck.roleIds, collection.index);
  const unjudged = [...new Set(cards)].filter((role) => !canJudge(role));
  const shares = winShares(games);
  // The estimate stands in at first, so that a button seldom appears under a thumb. It also does when a loner
  // takes the long games, since the short ones that are left say little of the two sides.
  const isMeasured = games.length >= GAMES_TO_JUDGE && !isOftenWonAlone(shares);
  const lean = isMeasured ? measuredLean(shares) : estimatedLean(cards);
  const isUneven = Math.abs(lean) > FAIR_LEAN;
  const caveat = unjudged.length > 0 ? t('odds.noFacesNorCards', { cards: unjudged }) : t('odds.noFaces');
  return (
    <>
      <OddsBar games={games} />
      <Text variant="caption" color={colors.soft}>
        {games.length > 0
          ? t('odds.reading', { verdict: verdictOf(games), days: expectedDays(games), games: games.length })
          : t('odds.playing')}
      </Text>
      {isUneven && advice && <Notice tone="warning" text={words(advice)} />}
      <Row wrap style={styles.buttons}>
        <Tap
          accessibilityHint={t('odds.about')}
          aria-label={caveat}
          {...about.opening()}
          style={[styles.caveat, { flexBasis: textRoom(150) }]}
        >
          <Icon name="information-outline" size={18} color={colors.cream} />
          <Text variant="caption" style={styles.title}>
            {caveat}
          </Text>
        </Tap>
        {isUneven && <Pill icon="scale-balance" label={t('odds.even')} onPress={evenOut.open} />}
      </Row>
      <LikelySheet early of={about}>
        <AboutOddsSheet unjudged={unjudged} onClose={about.close} />
      </LikelySheet>
      <SheetSlot of={evenOut}>
        {() => (
          <EvenOutSheet
            deck={deck}
            lean={lean}
            collection={collection}
            onChoose={(roleIds) => {
              evenOut.close();
              onEven({ roleIds, targetBalance: 0 });
            }}
            onClose={evenOut.close}
          />
        )}
      </SheetSlot>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 12 },
  endsInButtons: { paddingBottom: 8 },
  heading: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  buttons: { marginTop: -4 },
  caveat: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
