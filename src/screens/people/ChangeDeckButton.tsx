import type { ReactElement } from 'react';
import {
  Button,
  LikelySheet,
  LinkRow,
  RowsCard,
  Sheet,
  textRoom,
  useSheetSwitch,
} from '../../components/kit';
import { EMBLEMS } from '../../data/emblems';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { askForRematch } from '../seating';
import { useNextGame } from './useNextGame';

const WIDTH = 80;

/** Beside Game Over's "Play again": the next game, when it isn't a plain rematch. */
export function ChangeDeckButton(): ReactElement {
  const navigation = useAppNavigation();
  const { buildDeck } = useNextGame();
  const anyoneNamed = useLiveGame(({ game }) =>
    game?.state.players.some(({ personId }) => personId !== null),
  );
  const sheet = useSheetSwitch();

  async function build(deck: 'tweaked' | 'new'): Promise<void> {
    sheet.close();
    const rematch = await askForRematch();
    if (rematch) await buildDeck(rematch.seats, deck === 'new' ? { targetBalance: 0 } : { from: rematch });
  }

  function tickPlayers(): void {
    sheet.close();
    navigation.navigate('WhosHere');
  }

  return (
    <>
      <Button
        small
        snug
        tone="quiet"
        label={t('people.changeDeck')}
        {...sheet.opening()}
        style={{ width: textRoom(WIDTH), alignSelf: 'stretch' }}
      />
      <LikelySheet of={sheet}>
        <Sheet title={t('people.nextGame')} onClose={sheet.close}>
          <RowsCard>
            <LinkRow
              icon={EMBLEMS.cards}
              label={t('people.tweakDeck')}
              hint={t('people.tweakDeckHint')}
              onPress={() => build('tweaked')}
            />
            <LinkRow
              icon={EMBLEMS.shuffle}
              label={t('people.newDeck')}
              hint={t('people.newDeckHint')}
              onPress={() => build('new')}
            />
            {anyoneNamed && (
              <LinkRow
                icon={EMBLEMS.people}
                label={t('people.whosHere')}
                hint={t('people.whosHereHint')}
                onPress={tickPlayers}
              />
            )}
          </RowsCard>
        </Sheet>
      </LikelySheet>
    </>
  );
}
