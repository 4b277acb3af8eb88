import { useState, type ReactElement } from 'react';
import { Button, LinkRow, Notice, RowsCard, Screen, Segmented, toast } from '../../../components/kit';
import { MAX_PLAYERS } from '../../../data/catalog';
import { offeredRoles } from '../../../engine/catalog';
import { countCards } from '../../../engine/deck';
import { enoughFor, labelsFor } from '../../../engine/scan/labels';
import { labelSheetHtml, pageCount, PAPERS, type Paper } from '../../../engine/scan/labelSheet';
import { counted } from '../../../engine/wording';
import type { ScreenProps } from '../../../navigation/useAppNavigation';
import { services } from '../../../services';
import { useCustomRoles } from '../../../stores/customRoles';
import { useDecks } from '../../../stores/decks';
import { useSettings } from '../../../stores/settings';
import { DeckChoiceSheet } from './DeckChoiceSheet';
import { LabelPreview } from './LabelPreview';
import { SetChoices, type SetChoice } from './SetChoices';

const SOURCES = [
  { value: 'sets', label: 'Card sets' },
  { value: 'deck', label: 'One deck' },
] as const;
const TABLE_SIZES = [12, 20, 40, MAX_PLAYERS].map((value) => ({ value, label: `${value}` }));
const PAPER_OPTIONS = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'Letter' },
] as const;

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactElement {
  const decks = useDecks((store) => store.decks);
  const ownedSetIds = useSettings((store) => store.ownedSetIds);
  const { roles: customRoles, index } = useCustomRoles();
  const [deckId, setDeckId] = useState(route.params?.deckId);
  const [source, setSource] = useState<'sets' | 'deck'>(deckId ? 'deck' : 'sets');
  const [sets, setSets] = useState<SetChoice>({ setIds: ownedSetIds, custom: true });
  const [players, setPlayers] = useState(MAX_PLAYERS);
  const [paper, setPaper] = useState<Paper>('A4');
  const [choosingDeck, setChoosingDeck] = useState(false);
  const [printing, setPrinting] = useState(false);

  const deck = source === 'deck' ? (decks.find(({ id }) => id === deckId) ?? decks[0]) : undefined;
  const labels = labelsFor(
    deck
      ? countCards(deck.roleIds, index)
      : enoughFor(offeredRoles(sets.setIds, sets.custom ? customRoles : []), players),
  );

  function print(): void {
    setPrinting(true);
    services()
      .printer.print(labelSheetHtml(labels, paper), PAPERS[paper])
      .catch(() => toast.error('Could not print', 'Check the printer, then try again.'))
      .finally(() => setPrinting(false));
  }

  return (
    <Screen
      title="Card labels"
      subtitle={`${counted(labels.length, 'label')} · ${counted(pageCount(labels), 'page')}`}
      back
      footer={
        <>
          {labels.length === 0 && <Notice text="Choose at least one set." />}
          <Button label="Print" disabled={printing || labels.length === 0} onPress={print} />
        </>
      }
    >
      <LabelPreview />
      <RowsCard>
        {decks.length > 0 && (
          <Segmented label="Labels for" options={SOURCES} value={source} onChange={setSource} />
        )}
        <Segmented label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
        {!deck && (
          <Segmented label="Most players" options={TABLE_SIZES} value={players} onChange={setPlayers} />
        )}
      </RowsCard>
      {deck ? (
        <RowsCard>
          <LinkRow
            icon="cards"
            label={deck.name}
            hint={counted(deck.roleIds.length, 'card')}
            onPress={() => setChoosingDeck(true)}
          />
        </RowsCard>
      ) : (
        <SetChoices value={sets} hasCustomRoles={customRoles.length > 0} onChange={setSets} />
      )}
      {choosingDeck && (
        <DeckChoiceSheet decks={decks} onPick={setDeckId} onClose={() => setChoosingDeck(false)} />
      )}
    </Screen>
  );
}
