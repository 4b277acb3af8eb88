import type { ReactElement } from 'react';
import { Button } from '../../components/kit';
import { TroubleScreen } from './TroubleScreen';

interface Props {
  inGame: boolean;
  onReturn: (toGame: boolean) => void;
}

export function CrashScreen({ inGame, onReturn }: Props): ReactElement {
  return (
    <TroubleScreen
      icon="weather-lightning"
      title="Something went wrong"
      message={`That screen could not be shown. ${inGame ? 'Your game is just as you left it.' : 'Nothing saved is lost.'}`}
    >
      <Button label="Back to decks" tone={inGame ? 'quiet' : 'primary'} onPress={() => onReturn(false)} />
      {inGame && <Button label="Back to the game" onPress={() => onReturn(true)} />}
    </TroubleScreen>
  );
}
