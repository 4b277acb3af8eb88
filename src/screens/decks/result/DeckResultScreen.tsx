import { useState, type ReactElement } from 'react';
import { Pill, Preload, Screen, toast } from '../../../components/kit';
import type { Role } from '../../../data/types';
import { sameCards } from '../../../engine/deck';
import { t, words } from '../../../services/words';
import { useBuilder, useDeckRequest } from '../../../stores/builder';
import { useDeckCollection } from '../../../stores/collection';
import { OddsCard } from '../odds/OddsCard';
import { useDeckSubtitle } from '../odds/useSimulatedDeck';
import { CardSpread } from '../summary/CardSpread';
import { NightOrder } from '../summary/NightOrder';
import { useBackToList } from '../useBackToList';
import { CardSheet } from './CardSheet';
import { ResultFooter } from './ResultFooter';
import { SwapSheet } from './SwapSheet';

function generateAgain(): void {
  const { draft, generate } = useBuilder.getState();
  const answer = generate();
  if ('error' in answer) toast.error(t('decks.noDeckFits'), words(answer.error));
  else if (sameCards(answer.roleIds, draft.roleIds))
    toast.info(t('decks.noOtherDeck'), t('decks.noOtherDeckHint'));
}

export function DeckResultScreen(): ReactElement {
  const { draft, warning, advice, progress, change } = useBuilder();
  const collection = useDeckCollection();
  const request = useDeckRequest(collection);
  const subtitle = useDeckSubtitle(draft);
  const [opened, setOpened] = useState<Role | null>(null);
  const [swap, setSwap] = useState<{ leaving: Role | null } | null>(null);
  useBackToList(progress === 'saved' || draft.roleIds.length === 0);

  function startSwap(leaving: Role | null): void {
    setOpened(null);
    setSwap({ leaving });
  }

  return (
    <Screen
      back
      title={t('decks.yourDeck')}
      subtitle={subtitle}
      actions={
        <Pill
          icon="dice-5"
          label={t('decks.again')}
          aria-label={t('decks.generateAgain')}
          onPress={generateAgain}
        />
      }
      footer={<ResultFooter request={request} collection={collection} onGenerate={generateAgain} />}
    >
      <OddsCard deck={draft} collection={collection} warning={warning} advice={advice} onEven={change} />
      <CardSpread
        deck={draft}
        pinnedIds={request.requiredRoleIds}
        onOpen={setOpened}
        onAdd={() => startSwap(null)}
      />
      <NightOrder roleIds={draft.roleIds} />
      {opened && (
        <CardSheet
          role={opened}
          collection={collection}
          onSwap={() => startSwap(opened)}
          onClose={() => setOpened(null)}
        />
      )}
      {(swap ?? opened) && (
        <Preload open={swap !== null}>
          <SwapSheet
            leaving={swap ? swap.leaving : opened}
            request={request}
            collection={collection}
            onClose={() => setSwap(null)}
          />
        </Preload>
      )}
    </Screen>
  );
}
