import { useState, type ReactElement } from 'react';
import {
  Button,
  LikelySheet,
  LinkRow,
  Notice,
  RowsCard,
  Screen,
  Segmented,
  toast,
  useSheetSwitch,
} from '../../../components/kit';
import { MAX_PLAYERS } from '../../../data/catalog';
import type { CardCount } from '../../../data/types';
import { offeredRoles } from '../../../engine/catalog';
import { countCards } from '../../../engine/deck';
import { enoughFor, labelsFor } from '../../../engine/scan';
import type { ScreenProps } from '../../../navigation/useAppNavigation';
import { services } from '../../../services';
import { labelSheetHtml, pageCount, PAPERS, type Paper } from '../../../services/scanning/labelSheet';
import { t, words } from '../../../services/words';
import { useCustomRoles } from '../../../stores/customRoles';
import { useDecks } from '../../../stores/decks';
import { useSeating, useSetUpCollection } from '../../../stores/seating';
import { useSettings } from '../../../stores/settings';
import { DeckChoiceSheet } from './DeckChoiceSheet';
import { LabelPreview } from './LabelPreview';
import { SetChoices, type SetChoice } from './SetChoices';

type Source = 'setUp' | 'sets' | 'deck';

const TABLE_SIZES = [12, 20, 40, MAX_PLAYERS].map((value) => ({ value, label: `${value}` }));
const PAPER_NAMES: Paper[] = ['A4', 'Letter'];

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactElement {
  const decks = useDecks((store) => store.decks);
  const ownedSetIds = useSettings((store) => store.ownedSetIds);
  const { roles: customRoles, index } = useCustomRoles();
  const setUpRoleIds = useSeating((store) => store.seating?.roleIds);
  const setUpIndex = useSetUpCollection().index;
  const [deckId, setDeckId] = useState<string | null>(null);
  const [source, setSource] = useState<Source>(route.params?.forSetUp ? 'setUp' : 'sets');
  const [chosenSets, setSets] = useState<SetChoice>();
  const [players, setPlayers] = useState(MAX_PLAYERS);
  const [paper, setPaper] = useState<Paper>('A4');
  const deckChoice = useSheetSwitch();
  const [printing, setPrinting] = useState(false);

  const sets = chosenSets ?? { setIds: ownedSetIds, custom: true };
  const deck = source === 'deck' ? (decks.find(({ id }) => id === deckId) ?? decks[0]) : undefined;
  const sources: Source[] = ['sets'];
  if (setUpRoleIds) sources.unshift('setUp');
  if (decks.length > 0) sources.push('deck');
  const labels = labelsFor(cardsToLabel());
  const pages = pageCount(labels);

  function cardsToLabel(): CardCount[] {
    if (source === 'setUp') return countCards(setUpRoleIds ?? [], setUpIndex);
    if (source === 'deck') return countCards(deck?.roleIds ?? [], index);
    return enoughFor(offeredRoles(sets.setIds, sets.custom ? customRoles : []), players);
  }

  function print(): void {
    setPrinting(true);
    services()
      .printer.print(labelSheetHtml(labels, paper, words), PAPERS[paper])
      .catch(() => toast.error(t('scan.labels.failed'), t('scan.labels.failed.detail')))
      .finally(() => setPrinting(false));
  }

  return (
    <Screen
      title={t('scan.labels.title')}
      subtitle={t('scan.labels.count', { labels: labels.length, pages })}
      back
      footer={
        <>
          {labels.length === 0 && <Notice text={t('scan.labels.chooseSet')} />}
          {pages > 1 && <Notice tone="info" text={t('scan.labels.oneSided')} />}
          <Button label={t('scan.labels.print')} disabled={printing || labels.length === 0} onPress={print} />
        </>
      }
    >
      <LabelPreview />
      <RowsCard>
        {sources.length > 1 && (
          <Segmented
            label={t('scan.labels.source')}
            options={sources.map((value) => ({ value, label: t(`scan.labels.source.${value}`) }))}
            value={source}
            onChange={setSource}
          />
        )}
        <Segmented
          label={t('scan.labels.paper')}
          options={PAPER_NAMES.map((value) => ({ value, label: t(`scan.labels.paper.${value}`) }))}
          value={paper}
          onChange={setPaper}
        />
        {source === 'sets' && (
          <Segmented
            label={t('scan.labels.mostPlayers')}
            options={TABLE_SIZES}
            value={players}
            onChange={setPlayers}
          />
        )}
      </RowsCard>
      {deck && (
        <RowsCard>
          <LinkRow
            icon="cards"
            label={deck.name}
            hint={t('scan.cards', { count: deck.roleIds.length })}
            {...deckChoice.opening()}
          />
        </RowsCard>
      )}
      {source === 'sets' && (
        <SetChoices value={sets} hasCustomRoles={customRoles.length > 0} onChange={setSets} />
      )}
      <LikelySheet of={deckChoice}>
        <DeckChoiceSheet decks={decks} onPick={setDeckId} onClose={deckChoice.close} />
      </LikelySheet>
    </Screen>
  );
}
