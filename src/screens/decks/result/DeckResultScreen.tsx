import { useCallback, useState, type ReactElement } from 'react';
import { Pill, Screen, toast } from '../../../components/kit';
import type { Role } from '../../../data/types';
import { without, type CardCount } from '../../../engine/deck';
import { words } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { useCollection } from '../../../stores/collection';
import { BalanceCard } from '../summary/BalanceCard';
import { CardRows } from '../summary/CardRows';
import { NightOrder } from '../summary/NightOrder';
import { useBackToList } from '../useBackToList';
import { useDeckRequest } from '../useDeckRequest';
import { CardControls } from './CardControls';
import { ResultFooter } from './ResultFooter';
import { SwapSheet } from './SwapSheet';

export function DeckResultScreen(): ReactElement {
  const { draft, warning, progress, generate } = useBuilder();
  const collection = useCollection();
  const request = useDeckRequest(collection);
  const [swap, setSwap] = useState<{ leaving: Role | null } | null>(null);
  const renderControls = useCallback(
    (card: CardCount) => <CardControls card={card} onSwap={() => setSwap({ leaving: card.role })} />,
    [],
  );
  useBackToList(progress === 'saved' || draft.roleIds.length === 0);

  function generateAgain(): void {
    const answer = generate(request, collection);
    if ('error' in answer) toast.error('No deck fits', words(answer.error));
    else if (
      answer.roleIds.length === draft.roleIds.length &&
      without(answer.roleIds, draft.roleIds).length === 0
    ) {
      toast.info('No other deck fits as well', 'Change the target, the card sets or the pins.');
    }
  }

  return (
    <Screen
      back
      title="Your deck"
      subtitle={`${draft.playerCount} players`}
      actions={<Pill icon="dice-5" label="Again" aria-label="Generate again" onPress={generateAgain} />}
      footer={<ResultFooter collection={collection} />}
    >
      <BalanceCard deck={draft} collection={collection} warning={warning && words(warning)} />
      <CardRows deck={draft} renderControls={renderControls} />
      <Pill icon="plus" label="Add a card" onPress={() => setSwap({ leaving: null })} />
      <NightOrder roleIds={draft.roleIds} />
      {swap && <SwapSheet leaving={swap.leaving} collection={collection} onClose={() => setSwap(null)} />}
    </Screen>
  );
}
