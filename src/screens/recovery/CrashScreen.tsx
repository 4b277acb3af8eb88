import type { ReactElement } from 'react';
import { Button } from '../../components/kit';
import { t } from '../../services/words';
import { TroubleScreen } from './TroubleScreen';

interface Props {
  inGame: boolean;
  onReturn: (toGame: boolean) => void;
}

export function CrashScreen({ inGame, onReturn }: Props): ReactElement {
  return (
    <TroubleScreen
      icon="weather-lightning"
      title={t('storage.crash')}
      message={t(inGame ? 'storage.crashDetailInGame' : 'storage.crashDetail')}
    >
      <Button
        label={t('storage.backToDecks')}
        tone={inGame ? 'quiet' : 'primary'}
        onPress={() => onReturn(false)}
      />
      {inGame && <Button label={t('storage.backToGame')} onPress={() => onReturn(true)} />}
    </TroubleScreen>
  );
}
