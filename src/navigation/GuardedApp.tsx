import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { OverlayHost, QuestionHost } from '../components/kit';
import { RoleSheetHost } from '../components/roles';
import { startTimeFormat } from '../screens/games/startTime';
import { CrashScreen } from '../screens/recovery/CrashScreen';
import { linkClocksToGame } from '../stores/gameClock';
import { useLiveGame } from '../stores/liveGame';
import { useTimer } from '../stores/timer';
import { AppNavigation } from './AppNavigation';

const inGame = (): boolean => useLiveGame.getState().game !== null;

function useRunningClocks(): void {
  useEffect(() => linkClocksToGame(), []);
  useEffect(() => {
    // No timeout fires while the app is in the background.
    const subscription = AppState.addEventListener('change', useTimer.getState().tick);
    return () => subscription.remove();
  }, []);
}

const AFTER_START_MS = 500;

function useDatesReady(): void {
  useEffect(() => {
    const timeout = setTimeout(startTimeFormat, AFTER_START_MS);
    return () => clearTimeout(timeout);
  }, []);
}

/** Every screen and sheet. The stores lie outside it, so a crash in here costs no play. */
export function GuardedApp(): ReactElement {
  const [openOnBoard, setOpenOnBoard] = useState(inGame);
  useRunningClocks();
  useDatesReady();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          inGame={inGame()}
          onReturn={(toGame) => {
            setOpenOnBoard(toGame);
            resetErrorBoundary();
          }}
        />
      )}
    >
      <OverlayHost>
        <AppNavigation openOnBoard={openOnBoard} />
        <RoleSheetHost />
        <QuestionHost />
      </OverlayHost>
    </ErrorBoundary>
  );
}
