import type { ReactElement } from 'react';
import { Button, Row } from '../../components/kit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { GameListing } from '../../services/storage/types';
import { t } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { useSeating } from '../../stores/seating';
import { DEALS, useStartDeal } from '../seating';
import { useGameToResume } from './useGameToResume';
import { useOpenGame } from './useOpenGame';

/** The Game tab's one big button. */
export function NextStep({ games }: { games: readonly GameListing[] }): ReactElement {
  const navigation = useAppNavigation();
  const openGame = useOpenGame();
  const { playAgain } = useStartDeal();
  const resumeId = useGameToResume(games);
  const mode = useSeating((store) => store.seating?.mode);
  const lastFinished = games.find((game) => game.phase === 'over');

  const chooseDeck = (): void => navigation.navigate('DecksTab');

  async function replay(id: string): Promise<void> {
    if (await useLiveGame.getState().open(id)) playAgain();
  }

  if (resumeId !== undefined) return <Button label={t('games.resume')} onPress={() => openGame(resumeId)} />;
  if (mode)
    return (
      <Button label={t('games.continueSetUp')} onPress={() => navigation.navigate(DEALS[mode].screen)} />
    );
  if (!lastFinished) return <Button label={t('games.chooseDeck')} onPress={chooseDeck} />;
  return (
    <Row>
      <Button label={t('games.new')} tone="quiet" flex={1} onPress={chooseDeck} />
      <Button label={t('games.playAgain')} flex={1} onPress={() => replay(lastFinished.id)} />
    </Row>
  );
}
