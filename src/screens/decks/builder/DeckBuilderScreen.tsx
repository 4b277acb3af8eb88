import { use, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import {
  IconButton,
  LikelySheet,
  Pill,
  Preloaded,
  RowsCard,
  Screen,
  Stepper,
  useSheetSwitch,
} from '../../../components/kit';
import { MAX_PLAYERS, MIN_PLAYERS } from '../../../data/catalog';
import { checkRequest, MAX_TARGET, signed } from '../../../engine/deck';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t, words } from '../../../services/words';
import { useBuilder, useDeckRequest } from '../../../stores/builder';
import { useDeckCollection } from '../../../stores/collection';
import { BuilderFooter } from './BuilderFooter';
import { CardSetsField } from './CardSetsField';
import { ReadyMadeSheet } from './ReadyMadeSheet';
import { RequiredRolesField } from './RequiredRolesField';
import { RoleInfoField, StyleFields, WildCardsField } from './StyleFields';
import { TargetSuggestion } from './TargetSuggestion';

function leaning(targetBalance: number): string {
  if (targetBalance === 0) return t('decks.evenGame');
  return t(targetBalance > 0 ? 'decks.favorsVillage' : 'decks.favorsWolves');
}

export function DeckBuilderScreen(): ReactElement {
  const navigation = useAppNavigation();
  const change = useBuilder((builder) => builder.change);
  const generate = useBuilder((builder) => builder.generate);
  const savedName = useBuilder((builder) => builder.draft.name);
  const collection = useDeckCollection();
  const request = useDeckRequest(collection);
  // Checking builds a whole deck, so the form is drawn first.
  const drawn = useDeferredValue(!use(Preloaded), false);
  const { error, warning } = useMemo(
    () => (drawn ? checkRequest(request, collection) : { error: null, warning: null }),
    [drawn, request, collection],
  );
  const [playersProblem, setPlayersProblem] = useState<string | null>(null);
  const [targetProblem, setTargetProblem] = useState<string | null>(null);
  const readyMade = useSheetSwitch();
  const [decksChosen, setDecksChosen] = useState(0);
  // Large text leaves the title no room beside a worded button.
  const ReadyMadeButton = PixelRatio.getFontScale() > 1 ? IconButton : Pill;
  const hasBadField = !!(playersProblem ?? targetProblem);

  const showCards = (): void => navigation.navigate('DeckResult');

  /** A ready-made deck fills in the whole form, so the fields start afresh, without any text that they had refused. */
  function showReadyMade(): void {
    setDecksChosen(decksChosen + 1);
    showCards();
  }

  return (
    <Screen
      back
      title={t(savedName ? 'decks.editDeck' : 'decks.newDeck')}
      subtitle={savedName}
      actions={
        <ReadyMadeButton icon="star-four-points" label={t('readyMade.short')} {...readyMade.opening()} />
      }
      footer={
        <BuilderFooter
          canKeep={!hasBadField}
          canGenerate={!hasBadField && error === null}
          onKeep={showCards}
          onGenerate={() => {
            generate();
            showCards();
          }}
        />
      }
    >
      <RowsCard key={decksChosen}>
        <Stepper
          label={t('decks.players')}
          value={request.playerCount}
          min={MIN_PLAYERS}
          max={MAX_PLAYERS}
          onChange={(playerCount) => change({ playerCount })}
          onProblem={setPlayersProblem}
        />
        <>
          <Stepper
            label={t('decks.targetBalance')}
            hint={leaning(request.targetBalance)}
            value={request.targetBalance}
            min={-MAX_TARGET}
            max={MAX_TARGET}
            format={signed}
            onChange={(targetBalance) => change({ targetBalance })}
            onProblem={setTargetProblem}
          />
          <TargetSuggestion />
        </>
        <RequiredRolesField
          roleIds={request.requiredRoleIds}
          collection={collection}
          error={error && words(error)}
          warning={warning && words(warning)}
        />
        <WildCardsField />
      </RowsCard>
      <StyleFields />
      <CardSetsField />
      <RoleInfoField />
      <LikelySheet of={readyMade}>
        <ReadyMadeSheet onClose={readyMade.close} onChosen={showReadyMade} />
      </LikelySheet>
    </Screen>
  );
}
