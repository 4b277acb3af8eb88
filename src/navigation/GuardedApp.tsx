import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { InLanguage, OverlayHost, QuestionHost, useWhenIdle } from '../components/kit';
import { RoleSheetHost } from '../components/roles';
import { CrashScreen } from '../screens/recovery/CrashScreen';
import { useKnownCameraAccess } from '../screens/scan/camera/useCameraAccess';
import { dateFormats } from '../services/dates';
import { alphabetically, t } from '../services/words';
import { onAppStateChange, useErasures } from '../stores/lifecycle';
import { useLiveGame } from '../stores/liveGame';
import { useSeating } from '../stores/seating';
import { AppNavigation, type FirstScreen } from './AppNavigation';

const inGame = (): boolean => useLiveGame.getState().game !== null;
const isWalking = (): boolean => typeof useSeating.getState().seating?.walkAt === 'number';

function useAppState(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', onAppStateChange);
    return () => subscription.remove();
  }, []);
}

/** The first date, count, list and sorting each load their language's rules, which no tap should wait for. */
function useWordsReady(): void {
  useWhenIdle(dateFormats);
  useWhenIdle(() => t('common.players', { count: 2 }));
  useWhenIdle(() => t('board.youPicked', { names: ['', ''] }));
  useWhenIdle(() => alphabetically('a', 'b'));
}

export function GuardedApp(): ReactElement {
  const erasures = useErasures();
  useAppState();
  useWordsReady();
  useKnownCameraAccess();
  // Every tab starts over after "Delete all data", so that no screen is left showing what is gone.
  return <Screens key={erasures} erased={erasures > 0} />;
}

/** Every screen and sheet. The stores lie outside it, so a crash in here costs no play. */
function Screens({ erased }: { erased: boolean }): ReactElement {
  const [first, setFirst] = useState<FirstScreen>(() => {
    if (erased) return 'settings';
    if (isWalking()) return 'walk';
    return inGame() ? 'board' : 'decks';
  });
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          inGame={inGame()}
          onReturn={(toGame) => {
            setFirst(toGame ? 'board' : 'decks');
            resetErrorBoundary();
          }}
        />
      )}
    >
      <OverlayHost>
        <AppNavigation first={first} />
        <InLanguage>
          <RoleSheetHost />
        </InLanguage>
        <QuestionHost />
      </OverlayHost>
    </ErrorBoundary>
  );
}
