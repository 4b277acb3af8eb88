import { useState, type ReactElement } from 'react';
import { Pill, Preload, Screen, SheetSlot, toast, useSheetSwitch } from '../../../components/kit';
import type { Role } from '../../../data/types';
import { sameCards, type Collection, type DeckRequest } from '../../../engine/deck';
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

interface CardProps {
  /** Null for a card that is being added. */
  role: Role | null;
  request: DeckRequest;
  collection: Collection;
  onClose: () => void;
}

/** A card's page, and then the choice of what takes its place. */
function CardSheets({ role, request, ...both }: CardProps): ReactElement {
  const [swapping, setSwapping] = useState(role === null);
  return (
    <>
      {role && !swapping && <CardSheet role={role} onSwap={() => setSwapping(true)} {...both} />}
      <Preload open={swapping}>
        <SwapSheet leaving={role} request={request} {...both} />
      </Preload>
    </>
  );
}

export function DeckResultScreen(): ReactElement {
  const { draft, warning, advice, progress, change } = useBuilder();
  const collection = useDeckCollection();
  const request = useDeckRequest(collection);
  const subtitle = useDeckSubtitle(draft);
  const card = useSheetSwitch<Role | null>();
  useBackToList(progress === 'saved' || draft.roleIds.length === 0);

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
        opening={card.opening}
        onAdd={() => card.open(null)}
      />
      <NightOrder roleIds={draft.roleIds} />
      <SheetSlot of={card}>
        {(role) => <CardSheets role={role} request={request} collection={collection} onClose={card.close} />}
      </SheetSlot>
    </Screen>
  );
}
