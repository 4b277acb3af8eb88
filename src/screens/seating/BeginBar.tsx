import type { ReactElement } from 'react';
import { Button, Text } from '../../components/kit';
import { summarize } from '../../engine';
import { beginProblem, setupOf, typedNames } from '../../engine/seating/begin';
import { newId, newSeed } from '../../services/entropy';
import { useCollection } from '../../stores/collection';
import { useLiveGame } from '../../stores/liveGame';
import { usePastNames } from '../../stores/pastNames';
import { useSeating } from '../../stores/seating';
import { useSettings } from '../../stores/settings';
import { colors, maxTextScale } from '../../theme';
import { HouseRuleChips } from './HouseRuleChips';
import { useGameTab } from './useGameTab';

/** The house rules and the Begin button for the set-up in progress. */
export function BeginBar(): ReactElement | null {
  const collection = useCollection();
  const roleIds = useSeating((store) => store.seating?.roleIds);
  const problem = useSeating(({ seating }) => seating && beginProblem(seating, collection.index));
  const setsGameAside = useLiveGame(({ game }) => game !== null && summarize(game).phase !== 'over');
  const show = useGameTab();

  function begin(): void {
    const { seating, discard } = useSeating.getState();
    if (!seating) return;
    const rules = useSettings.getState().houseRules;
    const start = { id: newId(), seed: newSeed(), startedAt: new Date().toISOString(), rules };
    useLiveGame.getState().begin(setupOf(seating, collection, start));
    usePastNames.getState().remember(typedNames(seating.seats));
    discard();
    show('Board');
  }

  if (!roleIds) return null;
  const note = problem ?? (setsGameAside ? 'Your unfinished game stays in the Game tab.' : null);
  return (
    <>
      <HouseRuleChips roleIds={roleIds} />
      {note !== null && (
        <Text
          variant="caption"
          color={colors.cream}
          center
          aria-live="polite"
          maxFontSizeMultiplier={maxTextScale.control}
        >
          {note}
        </Text>
      )}
      <Button label="Begin" disabled={problem !== null} onPress={begin} />
    </>
  );
}
