import type { ReactElement, ReactNode } from 'react';
import { Button, LikelySheet, Notice, Row, TextSheet, useSheetSwitch } from '../../../components/kit';
import { cardList } from '../../../components/roles';
import {
  fitToRequest,
  playerCountProblem,
  startProblem,
  styleProblem,
  type Collection,
  type DeckRequest,
} from '../../../engine/deck';
import { without } from '../../../engine/lists';
import { phrase, type Phrase } from '../../../engine/messages';
import { t, words } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { useSettings } from '../../../stores/settings';
import { useStartDeal } from '../../seating';
import { mayRefit } from '../questions';

interface Props {
  request: DeckRequest;
  collection: Collection;
  onGenerate: () => void;
}

/** Save and Quick Play wait until the cards and the form agree. Till then, either can be made to follow the other. */
export function ResultFooter({ request, collection, onGenerate }: Props): ReactElement {
  const { draft, pickedFor, change, setCards } = useBuilder();
  const { roleIds, playerCount } = draft;
  const { index } = collection;
  const problem = startProblem(roleIds, index, playerCount);
  const missing = without(request.requiredRoleIds, roleIds);
  const otherStyle = styleProblem(pickedFor, request);

  async function fit(): Promise<void> {
    const refit = fitToRequest(roleIds, request, collection);
    if (!(await mayRefit(refit, index))) return;
    setCards(refit.roleIds, refit.unpinned);
  }

  if (roleIds.length !== playerCount) {
    const count = roleIds.length;
    return (
      <Choices problem={problem}>
        {playerCountProblem(count) === null && (
          <Button
            flex={1}
            tone="quiet"
            label={t('common.players', { count })}
            onPress={() => change({ playerCount: count })}
          />
        )}
        <Button flex={1} label={t('decks.fitTo', { players: playerCount })} onPress={fit} />
      </Choices>
    );
  }
  if (missing.length > 0) {
    return (
      <Choices problem={phrase('decks.requiredMissing', { cards: cardList(missing, index) })}>
        <Button
          flex={1}
          tone="quiet"
          label={t('decks.keepCards')}
          onPress={() => setCards(roleIds, missing)}
        />
        <Button flex={1} label={t('decks.swapIn')} onPress={fit} />
      </Choices>
    );
  }
  if (otherStyle) {
    return (
      <Choices problem={otherStyle}>
        <Button flex={1} tone="quiet" label={t('decks.keepCards')} onPress={() => change(pickedFor)} />
        <Button flex={1} label={t('decks.generate')} onPress={onGenerate} />
      </Choices>
    );
  }
  return <SaveOrPlay problem={problem} />;
}

function Choices({ problem, children }: { problem: Phrase | null; children: ReactNode }): ReactElement {
  return (
    <>
      <Notice text={problem && words(problem)} />
      <Row>{children}</Row>
    </>
  );
}

function SaveOrPlay({ problem }: { problem: Phrase | null }): ReactElement {
  const { draft, deckId, save } = useBuilder();
  const { start } = useStartDeal();
  const noCards = useSettings((settings) => settings.noCards);
  const naming = useSheetSwitch();
  const { name, roleIds, requiredRoleIds } = draft;
  const deck = { deckId, deckName: name || null, roleIds, requiredRoleIds };

  function saveAs(typed: string): string | null {
    const refusal = save(typed);
    return refusal && words(refusal);
  }

  return (
    <Choices problem={problem}>
      <Button flex={2} tone="quiet" label={t('decks.save')} {...naming.opening()} />
      <Button
        flex={3}
        label={t(noCards ? 'seating.dealOnPhone' : 'decks.quickPlay')}
        disabled={problem !== null}
        onPress={() => start(deck, noCards ? 'noCards' : 'quick')}
      />
      <LikelySheet of={naming}>
        <TextSheet
          key={name}
          title={t('decks.saveDeck')}
          label={t('decks.deckName')}
          initial={name}
          onSave={saveAs}
          onClose={naming.close}
        />
      </LikelySheet>
    </Choices>
  );
}
