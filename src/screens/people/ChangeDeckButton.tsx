import { useState, type ReactElement } from 'react';
import { Button, LinkRow, Preload, RowsCard, Sheet, textRoom } from '../../components/kit';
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
  const [open, setOpen] = useState(false);

  async function build(deck: 'tweaked' | 'new'): Promise<void> {
    setOpen(false);
    const rematch = await askForRematch();
    if (rematch) await buildDeck(rematch.seats, deck === 'new' ? { targetBalance: 0 } : { from: rematch });
  }

  function tickPlayers(): void {
    setOpen(false);
    navigation.navigate('WhosHere');
  }

  return (
    <>
      <Button
        small
        snug
        tone="quiet"
        label={t('people.changeDeck')}
        onPress={() => setOpen(true)}
        style={{ width: textRoom(WIDTH), alignSelf: 'stretch' }}
      />
      <Preload open={open}>
        <Sheet title={t('people.nextGame')} onClose={() => setOpen(false)}>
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
      </Preload>
    </>
  );
}
