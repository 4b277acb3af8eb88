import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { Button, Row } from '../../components/kit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { GameListing } from '../../services/storage/types';
import { t } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { useSeating } from '../../stores/seating';
import { space } from '../../theme';
import { DEALS, useStartDeal } from '../seating';
import { useGameToResume, useOpenGame } from './savedGames';

interface Props {
  games: readonly GameListing[];
  anyPeople: boolean;
}

interface Step {
  label: string;
  onPress: () => void;
}

/** The Game tab's one big button, and beside it the way to another game. */
export function NextStep({ games, anyPeople }: Props): ReactElement {
  const navigation = useAppNavigation();
  const openGame = useOpenGame();
  const { playAgain } = useStartDeal();
  const mode = useSeating((store) => store.seating?.mode);
  const resumeId = useGameToResume(games, mode !== undefined);
  const lastFinished = games.find((game) => game.phase === 'over');

  async function replay(id: string): Promise<void> {
    if (await useLiveGame.getState().open(id)) playAgain();
  }

  function goOn(): Step | undefined {
    if (resumeId !== undefined) return { label: t('games.resume'), onPress: () => openGame(resumeId) };
    if (mode)
      return { label: t('games.continueSetUp'), onPress: () => navigation.navigate(DEALS[mode].screen) };
    return lastFinished && { label: t('games.playAgain'), onPress: () => replay(lastFinished.id) };
  }

  const next = goOn();
  const another: Step = anyPeople
    ? { label: t('people.whosHere'), onPress: () => navigation.navigate('WhosHere') }
    : { label: t(next ? 'games.new' : 'games.chooseDeck'), onPress: () => navigation.navigate('DecksTab') };
  const underWay = resumeId !== undefined || mode !== undefined;
  if (!next || (underWay && !anyPeople)) return <Button {...(next ?? another)} />;
  if (PixelRatio.getFontScale() > 1)
    return (
      <View style={{ gap: space.sm }}>
        <Button {...another} tone="quiet" small />
        <Button {...next} />
      </View>
    );
  return (
    <Row>
      <Button {...another} tone="quiet" flex={1} />
      <Button {...next} flex={1} />
    </Row>
  );
}
